/** Packages that ship ES modules or uncompiled source, matched by name prefix. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "reanimated-color-picker",
  "three/",
  "@exodus/bytes",
  "earcut",
  "flatbush",
  "flatqueue",
  "fontkit",
  "polylabel",
  "quickselect",
  "rbush",
  "suncalc",
  "tinyqueue",
  "unicode-properties",
  "unicode-trie",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup-screens.ts"],
  };
}

module.exports = {
  // On a cold cache, the first screen test compiles the whole app.
  testTimeout: 300_000,
  // A worker grows with each screen test file. A large one needs more than the half second that Jest
  // gives it to exit, which Jest reports as a leak.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/setup-logic.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
