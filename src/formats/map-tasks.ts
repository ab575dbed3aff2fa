import { type PausableTask, scaleProgress } from "./time-slices";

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
