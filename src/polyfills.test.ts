import { spawnSync } from "node:child_process";

/** Runs in a process of its own, because Jest's module loader would choose another build of three. */
function requireWithoutEmitWarning(...modulePaths: string[]) {
  const script = `
    require("tsx/cjs");
    process.emitWarning = undefined;
    for (const modulePath of ${JSON.stringify(modulePaths)}) require(modulePath);
  `;
  return spawnSync(process.execPath, ["--eval", script], { encoding: "utf8" });
}

test("three throws at import on a runtime without process.emitWarning", () => {
  expect(requireWithoutEmitWarning("three").stderr).toContain("emitWarning is not a function");
});

test("three imports on that runtime after the polyfills", () => {
  expect(requireWithoutEmitWarning("./src/polyfills.ts", "three")).toMatchObject({
    status: 0,
    stderr: "",
  });
});
