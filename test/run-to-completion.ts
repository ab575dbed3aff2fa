import type { PausableTask } from "@/formats/time-slices";

/** Runs `task` synchronously, with no pauses. */
export function runToCompletion<Result>(task: PausableTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
