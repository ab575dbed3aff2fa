import { runToCompletion } from "@test/run-to-completion";

import { runInTimeSlices, scaleProgress, TaskCancelledError } from "./time-slices";

/** Four steps of 20 ms each. */
function* createTask() {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.setSystemTime(Date.now() + 20);
    yield progress;
  }
  return "result";
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["setTimeout"] });
});

afterEach(() => {
  jest.useRealTimers();
});

test("resolves with the task's result", async () => {
  expect(await runInTimeSlices(createTask())).toBe("result");
});

test("reports progress once per time slice", async () => {
  const onProgress = jest.fn();

  await runInTimeSlices(createTask(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("runs no further slice after the signal is aborted", async () => {
  const controller = new AbortController();
  const task = createTask();

  const promise = runInTimeSlices(task, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(promise).rejects.toThrow(TaskCancelledError);
  expect(task.next().value).toBe(0.75);
});

test("runs a task to completion synchronously", () => {
  expect(runToCompletion(createTask())).toBe("result");
});

test("maps a phase's progress into its range", () => {
  expect(Array.from(scaleProgress(createTask(), 0.5, 1))).toEqual([0.625, 0.75, 0.875, 1]);
});
