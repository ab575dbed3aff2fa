import { execFileSync } from "node:child_process";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs the Expo CLI offline and returns its standard output. Throws when it fails. */
export function runExpo(...commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ["ignore", "pipe", "inherit"],
  });
}
