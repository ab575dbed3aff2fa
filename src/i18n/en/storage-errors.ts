import type { StorageErrorCode } from "@/persistence/storage-error";

export const storageErrors = {
  "package-too-new": "Made with a newer version",
  "package-unreadable": "Package unreadable",
  "package-too-large": "This project is too large. A package holds up to {{megabytes}} MB.",
  "package-too-many-files":
    "This project has too many files. A package holds up to {{limit, number}}.",
  "package-drawing-too-large":
    "This project has too much drawn in it. A package holds up to {{megabytes}} MB of drawing.",
  "project-not-found": "This project is no longer on this device",
  "project-damaged": "This project is damaged and cannot be opened",
  "project-invalid": "A recent change cannot be saved. Undo it and try again.",
  "storage-full": "This device is out of space. Free some space and try again.",
  "storage-write-failed": "Could not save to this device. Please try again.",
} satisfies Record<StorageErrorCode, string>;
