import { buildProject } from "@test/builders";

import { createAutosave } from "./autosave";

const SAVE_DURATION_MS = 500;

function createTestAutosave() {
  const device = { isBusy: false, isFull: false };
  const startedNames: string[] = [];
  const states: string[] = [];
  const autosave = createAutosave({
    async save({ name }) {
      startedNames.push(name);
      await new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
      if (device.isFull) throw new Error("The disk is full");
    },
    onStatusChange: ({ state }) => states.push(state),
    isBusy: () => device.isBusy,
  });

  async function flushAndWait() {
    const result = autosave.flush();
    await jest.advanceTimersByTimeAsync(2 * SAVE_DURATION_MS);
    return result;
  }

  async function editAndWait(name: string, durationMs = 0) {
    autosave.scheduleSave(buildProject({ name }));
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  return { autosave, device, startedNames, states, editAndWait, flushAndWait };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("saves once, 2 seconds after the last change", async () => {
  const { editAndWait, startedNames } = createTestAutosave();
  await editAndWait("A", 1999);
  await editAndWait("B", 1999);
  expect(startedNames).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);

  expect(startedNames).toEqual(["B"]);
});

test("saves every 30 seconds during continuous editing", async () => {
  const { editAndWait, startedNames } = createTestAutosave();

  for (let second = 1; second <= 61; second++) await editAndWait(`Edit ${second}`, 1000);

  expect(startedNames).toEqual(["Edit 30", "Edit 60"]);
});

test("a timed save waits until the finger lifts", async () => {
  const { editAndWait, device, startedNames } = createTestAutosave();
  device.isBusy = true;
  await editAndWait("A", 5000);
  expect(startedNames).toEqual([]);

  device.isBusy = false;
  await jest.advanceTimersByTimeAsync(100);

  expect(startedNames).toEqual(["A"]);
});

test("flush saves while a finger is down", async () => {
  const { editAndWait, flushAndWait, device, states } = createTestAutosave();
  device.isBusy = true;
  await editAndWait("A");

  expect(await flushAndWait()).toBe(true);
  expect(states).toEqual(["pending", "saved"]);
});

test("flush does not repeat a save that is in progress", async () => {
  const { editAndWait, flushAndWait, startedNames } = createTestAutosave();
  await editAndWait("A", 2100);

  await flushAndWait();

  expect(startedNames).toEqual(["A"]);
});

test("an edit made during a save stays pending and is saved next", async () => {
  const { editAndWait, startedNames, states } = createTestAutosave();
  await editAndWait("A", 2100);

  await editAndWait("B", 2000);

  expect(startedNames).toEqual(["A", "B"]);
  expect(states).toEqual(["pending"]);
});

test("flush resolves to false when the save fails", async () => {
  const { editAndWait, flushAndWait, device } = createTestAutosave();
  device.isFull = true;
  await editAndWait("A");

  expect(await flushAndWait()).toBe(false);
});

test("the failed state lasts through further edits, until a retry succeeds", async () => {
  const { editAndWait, flushAndWait, device, states } = createTestAutosave();
  device.isFull = true;
  await editAndWait("A", 3000);
  await editAndWait("B");

  device.isFull = false;
  await flushAndWait();

  expect(states).toEqual(["pending", "failed", "saved"]);
});

test("dispose cancels the timed save", async () => {
  const { autosave, editAndWait, startedNames } = createTestAutosave();
  await editAndWait("A");

  autosave.dispose();
  await jest.runAllTimersAsync();

  expect(startedNames).toEqual([]);
});
