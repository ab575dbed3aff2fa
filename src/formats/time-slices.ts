/** Work that can pause. It yields its progress from 0 to 1 every few milliseconds of work. */
export type PausableTask<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  readonly onProgress?: (fraction: number) => void;
  readonly signal?: AbortSignal;
}

export class TaskCancelledError extends Error {}

const TIME_SLICE_MS = 30;

/** Each report renders a sheet, which can take as long as a slice. */
export const SLICES_PER_PROGRESS_REPORT = 4;

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new TaskCancelledError("The task's signal was aborted");
}

/** Lets pending events run, and throws a `TaskCancelledError` if `signal` is then aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(signal);
}

/** Runs `task` on the JavaScript thread and lets other events run between slices. */
export async function runInTimeSlices<Result>(
  task: PausableTask<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  for (let sliceIndex = 0; ; sliceIndex++) {
    await yieldToEventLoop(signal);
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return step.value;
    if (sliceIndex % SLICES_PER_PROGRESS_REPORT === 0) onProgress?.(step.value);
  }
}

/** Runs `task` as one phase of a larger task, with its progress mapped from `start` to `end`. */
export function* scaleProgress<Result>(
  task: PausableTask<Result>,
  start: number,
  end: number,
): PausableTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}

/** Returns the options for one phase of a larger task, which runs from `start` to `end`. */
export function scaleTaskOptions(
  { onProgress, signal }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + (end - start) * fraction) };
}

/** Runs one task per item, in order. Each has an equal share of the progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item, index: number) => PausableTask<Result>,
): PausableTask<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    const task = createTask(items[index], index);
    results.push(yield* scaleProgress(task, index / items.length, (index + 1) / items.length));
  }
  return results;
}
