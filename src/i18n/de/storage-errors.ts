import type { storageErrors as english } from "../en/storage-errors";

export const storageErrors = {
  "package-too-new": "Mit einer neueren Version erstellt",
  "package-unreadable": "Paket nicht lesbar",
  "package-too-large": "Dieses Projekt ist zu groß. Ein Paket fasst bis zu {{megabytes}} MB.",
  "package-too-many-files":
    "Dieses Projekt hat zu viele Dateien. Ein Paket fasst bis zu {{limit, number}}.",
  "package-drawing-too-large":
    "Die Zeichnung dieses Projekts ist zu umfangreich. Ein Paket fasst bis zu {{megabytes}} MB Zeichnungsdaten.",
  "project-not-found": "Dieses Projekt ist nicht mehr auf diesem Gerät",
  "project-damaged": "Dieses Projekt ist beschädigt und kann nicht geöffnet werden",
  "project-invalid":
    "Eine der letzten Änderungen kann nicht gespeichert werden. Machen Sie sie rückgängig und versuchen Sie es erneut.",
  "storage-full":
    "Der Gerätespeicher ist voll. Geben Sie Speicher frei und versuchen Sie es erneut.",
  "storage-write-failed": "Speichern fehlgeschlagen. Bitte versuchen Sie es erneut.",
} satisfies typeof english;
