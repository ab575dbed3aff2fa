const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Directories of src/, from the top: each imports only from those after it. */
const INTERFACE_DIRECTORIES = ["app", "features", "components", "i18n", "constants"];
const LOGIC_DIRECTORIES = [
  "store",
  "tools",
  "persistence",
  "formats",
  "scene",
  "display-list",
  "meshes",
  "services",
  "model",
  "geometry",
];
const DIRECTORIES = [...INTERFACE_DIRECTORIES, ...LOGIC_DIRECTORIES];
const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

const importZones = DIRECTORIES.map((directory, index) => ({
  target: `./src/${directory}`,
  from: [
    ...DIRECTORIES.slice(0, index).map((higherDirectory) => `./src/${higherDirectory}`),
    ...(directory === "services" ? [] : ["./src/services/native"]),
    "./dev",
    "./test",
  ],
}));

const DOM_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "sessionStorage",
  "indexedDB",
  "Blob",
  "FileReader",
  "Image",
  "ImageBitmap",
  "OffscreenCanvas",
  "DOMParser",
  "Worker",
];
const MISSING_HERMES_GLOBALS = ["WebAssembly", "Iterator", "FinalizationRegistry", "crypto"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];
const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  { property: "toBase64" },
  { property: "transfer" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "RelativeTimeFormat" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results", "playwright-report"]),
  expoConfig,
  {
    settings: {
      "import/internal-regex": "^@(test)?/",
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
    },
    rules: {
      // tsc checks these, and three's JSX elements.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "react/no-unknown-property": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      "prefer-const": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "inline-type-imports", disallowTypeAnnotations: false },
      ],
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.ts", "src/**/*.tsx", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-globals": [
        "error",
        ...DOM_GLOBALS.map((name) => ({ name, message: "A phone has no DOM." })),
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: "Hermes lacks it." })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: "Lintel makes no network calls." })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: "Hermes lacks it." })),
      ],
    },
  },
  {
    files: LOGIC_DIRECTORIES.map((directory) => `src/${directory}/**/*.ts`),
    ignores: ["src/services/native/**", ...TEST_FILES],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "zustand", message: "Import zustand/vanilla, which has no React." }],
          patterns: [
            {
              regex: "^(react|expo|@expo|@react-native|@react-three|@gorhom)($|[-/])",
              message: "Logic directories import no React, React Native or Expo.",
            },
          ],
        },
      ],
    },
  },
]);
