import { runToCompletion } from "@test/run-to-completion";

import { runInTimeSlices, scaleProgress, TaskCancelledError } from "./time-slices";

/** Each step takes 20 ms. */
function* createTask(fractions = [0.25, 0.5, 0.75, 1]) {
  for (const progress of fractions) {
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

test("reports progress after the first time slice and then every fourth", async () => {
  const onProgress = jest.fn();

  await runInTimeSlices(createTask([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]), {
    onProgress,
  });

  expect(onProgress.mock.calls).toEqual([[0.2], [1]]);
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
