import type { editor as english } from "../en/editor";

export const editor = {
  canvas: "Zeichenfläche",
  preparingView: "Ansicht wird aufgebaut …",
  readout: "Abstand und Koordinaten",
  opening: "Projekt wird geöffnet",
  openFailed: "Dieses Projekt konnte nicht geöffnet werden",
  projectSettings: "Projekteinstellungen",
  orthogonal: "Orthogonal",
  snapping: "Objektfang",
  zoomToFit: "Alles zeigen",
  stylusDetected: "Stift erkannt",
  stylusOnly: "Nur mit Stift zeichnen",
  stylusOnlyDescription: "Finger bewegen dann nur die Ansicht",
  views: { top: "Grundriss", elevation: "Ansicht", perspective: "Perspektive" },
  navigationModes: { orbit: "Orbit", pan: "Pan" },
  standardViews: {
    title: "Standardansichten",
    corner: "Über Eck",
    above: "Von oben",
    front: "Von vorn",
    back: "Von hinten",
    left: "Von links",
    right: "Von rechts",
  },
  snapToggles: {
    grid: "Raster",
    endpoint: "Endpunkte",
    midpoint: "Mittelpunkte",
    wireframe: "Rechtecklinien und -punkte",
    guides: "Schnittpunkte, Kanten, Hilfslinien",
  },
  snapKinds: {
    endpoint: "Endpunkt",
    midpoint: "Mittelpunkt",
    "wireframe-point": "Rechteckpunkt",
    intersection: "Schnittpunkt",
    "wireframe-line": "Rechtecklinie",
    alignment: "In Flucht",
    edge: "Auf Kante",
    grid: "Raster",
  },
  save: {
    saved: "Gespeichert",
    pending: "Geändert",
    failed: "Ungespeichert",
    saving: "Speichert",
    retryFailed:
      "Noch immer nicht gespeichert. Ihre Arbeit bleibt erhalten, solange das Projekt geöffnet ist.",
    leaveTitle: "Ihre letzten Änderungen sind nicht gespeichert",
    leaveDescription:
      "Wenn Sie das Projekt jetzt verlassen, gehen sie verloren. Geben Sie Gerätespeicher frei und tippen Sie dann auf „Erneut versuchen“.",
    keepEditing: "Im Projekt bleiben",
    discard: "Ohne Speichern verlassen",
  },
  failure: {
    description:
      "Ihr Projekt ist noch geöffnet. Versuchen Sie es erneut oder machen Sie die letzte Änderung rückgängig.",
    undo: "Änderung rückgängig",
  },
  sceneFailure: {
    title: "Die 3D-Darstellung ist ausgefallen",
    description: "Ihre Arbeit ist nicht betroffen. Grundriss und Ansicht funktionieren weiter.",
    showPlan: "Grundriss zeigen",
  },
} satisfies typeof english;
