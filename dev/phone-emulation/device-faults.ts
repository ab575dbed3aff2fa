import type { Services } from "@/services/services";

/** In the console, `localStorage["device-fault"] = "disk-full"` turns a fault on. */
export const DEVICE_FAULT_KEY = "device-fault";

export type DeviceFault = "disk-full" | "storage-stalled" | "storage-unreadable" | "photos-denied";

const POLL_INTERVAL_MS = 100;

function hasFault(fault: DeviceFault): boolean {
  return localStorage.getItem(DEVICE_FAULT_KEY) === fault;
}

async function accessStorage(uri: string): Promise<void> {
  while (hasFault("storage-stalled")) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (hasFault("storage-unreadable")) throw new Error(`EIO: cannot access ${uri}`);
}

/** Returns `services`, failing as a phone does while the matching `DeviceFault` is on. */
export function addDeviceFaults(services: Services): Services {
  const { fileSystem, photoLibrary } = services;
  return {
    ...services,
    fileSystem: {
      ...fileSystem,
      getInfo: (uri) => accessStorage(uri).then(() => fileSystem.getInfo(uri)),
      readBytes: (uri) => accessStorage(uri).then(() => fileSystem.readBytes(uri)),
      getFreeSpace: async () => (hasFault("disk-full") ? 0 : fileSystem.getFreeSpace()),
      async writeBytes(uri, bytes) {
        if (hasFault("disk-full")) throw new Error(`ENOSPC: no space to write ${uri}`);
        await fileSystem.writeBytes(uri, bytes);
      },
    },
    photoLibrary: {
      saveImage: async (uri) =>
        hasFault("photos-denied") ? "denied" : photoLibrary.saveImage(uri),
    },
  };
}
