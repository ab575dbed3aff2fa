import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "./run-expo";

const PLATFORMS = ["ios", "android"];

/** Source paths start at the project root. */
const FORBIDDEN_SOURCE =
  /^\/(dev|test|e2e|benchmarks)\/|^\/src\/.*\.test\.tsx?$|\/node_modules\/(react-dom|react-native-web)\//;
const REQUIRED_SOURCES = [
  "/src/polyfills.ts",
  "/src/services/native/native-services.ts",
  "/src/app/_layout.tsx",
];

/** The Hermes compiler that React Native ships has no build for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
}

/** Exports the phone bundles, and checks the modules that their source maps list. */
export function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "lintel-export-"));
  try {
    runExpo("export", "--source-maps", ...BYTECODE_FLAGS, "--output-dir", outputDirectory);
    for (const platform of PLATFORMS) {
      const sourcePaths = readSourcePaths(outputDirectory, platform);
      for (const requiredPath of REQUIRED_SOURCES) {
        assert(sourcePaths.includes(requiredPath), `The ${platform} bundle lacks ${requiredPath}`);
      }
      const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
      assert(
        forbiddenPaths.length === 0,
        `The ${platform} bundle holds ${forbiddenPaths.join(", ")}`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
