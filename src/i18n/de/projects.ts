import type { projects as english } from "../en/projects";

export const projects = {
  title: "Projekte",
  new: "Neu",
  open: "Öffnen",
  newProject: "Neues Projekt",
  createProject: "Projekt erstellen",
  renameProject: "Projekt umbenennen",
  loading: "Projekte werden geladen",
  today: "Heute, {{time}}",
  yesterday: "Gestern",
  actions: "Aktionen für {{name}}",
  sharePackage: "Paket teilen",
  copySuffix: "Kopie",
  fields: {
    namePlaceholder: "Wohnung, Haus oder Grundstück",
    nameInvalid: "Geben Sie einen Namen mit 1 bis {{maximum}} Zeichen ein",
    unit: "Einheit",
    gridSpacing: "Rasterweite",
    defaultHeight: "Wandhöhe",
    background: "Hintergrund",
  },
  search: { open: "Suchen", field: "Projekte durchsuchen", clear: "Suche zurücksetzen" },
  empty: {
    title: "Noch keine Projekte",
    description:
      "Machen Sie aus einem Plan ein 3D-Modell oder öffnen Sie ein Paket aus Ihrem Team.",
  },
  noMatch: {
    title: "Keine passenden Projekte",
    description: "Kein Projektname enthält „{{query}}“.",
  },
  loadError: {
    title: "Projekte konnten nicht geladen werden",
    description: "Lintel konnte den Gerätespeicher nicht lesen. Es wurde nichts verändert.",
  },
  damaged: {
    name: "Beschädigtes Projekt",
    status: "Nicht lesbar",
    description:
      "Die Datei dieses Projekts ist beschädigt. Lintel hat sie nicht verändert. Sie können sie zur Reparatur teilen oder löschen.",
  },
  recovered: {
    title: "Projekt wiederhergestellt",
    description:
      "Das letzte Speichern wurde unterbrochen. Lintel hat den Stand davor wiederhergestellt. Ihre letzten Änderungen fehlen möglicherweise.",
  },
  deleteConfirmation: {
    title: "Projekt löschen?",
    message: "„{{name}}“ wird von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.",
  },
  deleted: "„{{name}}“ gelöscht",
  duplicated: "„{{name}}“ erstellt",
  progress: {
    importing: "Wird importiert …",
    duplicating: "Wird dupliziert …",
    packing: "Paket wird erstellt …",
    deleting: "Wird gelöscht …",
  },
  import: {
    done: "„{{name}}“ importiert",
    failed: "Import fehlgeschlagen",
    advice: {
      "package-too-new": "Aktualisieren Sie Lintel und importieren Sie das Paket dann erneut.",
      "package-unreadable":
        "Diese Datei ist beschädigt oder kein Lintel-Paket. Lassen Sie sie sich noch einmal senden.",
    },
    chooseAnother: "Andere Datei wählen",
  },
} satisfies typeof english;
