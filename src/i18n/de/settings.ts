import type { settings as english } from "../en/settings";

export const settings = {
  title: "Einstellungen",
  sections: { newProjects: "Neue Projekte", drawing: "Zeichnen", general: "Allgemein" },
  defaultUnit: "Standardeinheit",
  background: "Hintergrund",
  backgroundHint:
    "Gilt für diese Seiten und für neue Projekte. Jedes Projekt behält seinen eigenen.",
  snapTolerance: "Fangtoleranz",
  pixels: "{{value}} px",
  language: "Sprache",
  deviceLanguage: "Gerätesprache",
  privacySummary: "Ihre Arbeit bleibt auf diesem Gerät. Es werden keine Daten erhoben.",
  about: {
    title: "Über Lintel",
    tagline: "Zeichnen und 3D-Modellieren für Architektur und Innenräume",
    version: "Version {{version}}",
    privacy: "Datenschutz",
    privacyStatement:
      "Lintel erhebt keine Daten. Es gibt keine Konten, keine Nutzungsanalyse und keine Werbung, und die App verbindet sich nie mit dem Internet. Ihre Projekte bleiben auf diesem Gerät, bis Sie eine Datei teilen.",
    backups: "Sicherung",
    backupAdvice:
      "Wenn Sie Lintel entfernen, werden auch die Projekte gelöscht. Teilen Sie ein Projekt als Paket und bewahren Sie es an einem sicheren Ort auf.",
    legal: "Rechtliches",
    licenses: "Open-Source-Lizenzen",
  },
} satisfies typeof english;
