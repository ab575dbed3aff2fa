import type { FileSystem } from "@/services/file-system";

import { createMemoryFileSystem, type FileEntry } from "../../dev/services/memory-file-system";

/** An `error` fails one operation. A `crash` fails every later one too, until `clearFault`. */
export type FaultKind = "error" | "crash";

export interface FakeFileSystem extends FileSystem {
  /** Every operation so far, in order. */
  readonly operations: { name: string; uri: string }[];
  /** Fails the operation that follows `successCount` more. A write or a delete stops halfway. */
  injectFault(successCount: number, kind: FaultKind): void;
  clearFault(): void;
  /** A write past `byteCount` more bytes ends early without an exception, as on Android. */
  setFreeSpace(byteCount: number): void;
  /** Adds a file at any URI, such as one that another app provides. */
  addFile(uri: string, bytes: Uint8Array): void;
  listFileUris(): string[];
}

export function createFakeFileSystem(): FakeFileSystem {
  const entries = new Map<string, FileEntry>();
  const memory = createMemoryFileSystem(entries);
  const operations: FakeFileSystem["operations"] = [];
  let fault: { operationIndex: number; kind: FaultKind } | null = null;
  let capacity = Infinity;
  let addedFileCount = 0;

  function listFileUris() {
    return [...entries.keys()].filter((uri) => entries.get(uri)?.bytes).sort();
  }

  function getUsedSpace() {
    return [...entries.values()].reduce((size, entry) => size + (entry.bytes?.length ?? 0), 0);
  }

  function writeWithinCapacity(uri: string, bytes: Uint8Array) {
    const availableSize = capacity - getUsedSpace() + (entries.get(uri)?.bytes?.length ?? 0);
    return memory.writeBytes(uri, bytes.subarray(0, Math.max(0, availableSize)));
  }

  async function copyWithinCapacity(sourceUri: string, destinationUri: string) {
    await memory.copyFile(sourceUri, destinationUri);
    await writeWithinCapacity(destinationUri, await memory.readBytes(sourceUri));
  }

  function writeHalf(uri: string, bytes: Uint8Array) {
    return writeWithinCapacity(uri, bytes.subarray(0, bytes.length / 2));
  }

  async function copyHalf(sourceUri: string, destinationUri: string) {
    await writeHalf(destinationUri, await memory.readBytes(sourceUri));
  }

  async function deleteHalf(directoryUri: string) {
    const uris = listFileUris().filter((uri) => uri.startsWith(`${directoryUri}/`));
    for (const uri of uris.slice(0, uris.length / 2)) await memory.delete(uri);
  }

  function addFaults<Values extends unknown[], Result>(
    name: string,
    runFully: (...values: Values) => Promise<Result>,
    runPartially?: (...values: Values) => Promise<void>,
  ) {
    return async (...values: Values) => {
      const index = operations.push({ name, uri: String(values[0] ?? "") }) - 1;
      const isInterrupted = index === fault?.operationIndex;
      const hasCrashed = fault?.kind === "crash" && index > fault.operationIndex;
      if (isInterrupted) await runPartially?.(...values);
      if (isInterrupted || hasCrashed) throw new Error(`Injected fault in ${name}(${values[0]})`);
      return runFully(...values);
    };
  }

  return {
    ...memory,
    getInfo: addFaults("getInfo", memory.getInfo),
    readBytes: addFaults("readBytes", memory.readBytes),
    readText: addFaults("readText", memory.readText),
    writeBytes: addFaults("writeBytes", writeWithinCapacity, writeHalf),
    listDirectory: addFaults("listDirectory", memory.listDirectory),
    createDirectory: addFaults("createDirectory", memory.createDirectory),
    move: addFaults("move", memory.move),
    copyFile: addFaults("copyFile", copyWithinCapacity, copyHalf),
    delete: addFaults("delete", memory.delete, deleteHalf),
    getFreeSpace: addFaults("getFreeSpace", async () => capacity - getUsedSpace()),
    operations,
    listFileUris,
    injectFault(successCount, kind) {
      fault = { operationIndex: operations.length + successCount, kind };
    },
    clearFault() {
      fault = null;
    },
    setFreeSpace(byteCount) {
      capacity = getUsedSpace() + byteCount;
    },
    addFile(uri, bytes) {
      entries.set(uri, { bytes: new Uint8Array(bytes), modificationTime: ++addedFileCount });
    },
  };
}
