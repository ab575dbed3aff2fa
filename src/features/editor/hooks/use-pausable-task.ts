import { useEffect, useState } from "react";

import { type PausableTask, runInTimeSlices, TaskCancelledError } from "@/formats/time-slices";

/** Each step of the progress costs a render. */
const PROGRESS_STEP_COUNT = 20;

/** Has neither `result` nor `error` until the first task ends. */
interface TaskState<Result> {
  readonly result?: Result;
  readonly error?: unknown;
  /** The progress from 0 to 1 of a task that has outlasted one time slice and is still running. */
  readonly fraction?: number;
}

/**
 * Runs a task in time slices whenever `createTask` changes, and cancels the one before it. The
 * previous result is kept until the next is ready.
 */
export function usePausableTask<Result>(createTask: () => PausableTask<Result>): TaskState<Result> {
  const [state, setState] = useState<TaskState<Result>>({});
  useEffect(() => {
    const abortController = new AbortController();
    function onProgress(exactFraction: number) {
      const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      setState((previous) =>
        previous.fraction === fraction ? previous : { ...previous, fraction },
      );
    }
    runInTimeSlices(createTask(), { signal: abortController.signal, onProgress }).then(
      (result) => setState({ result }),
      (error) => {
        if (!(error instanceof TaskCancelledError)) setState({ error });
      },
    );
    return () => abortController.abort();
  }, [createTask]);
  return state;
}
