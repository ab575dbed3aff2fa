export const settings = {
  title: "Settings",
  sections: { newProjects: "New projects", drawing: "Drawing", general: "General" },
  defaultUnit: "Default unit",
  background: "Background",
  backgroundHint: "Applies to these screens and to new projects. Each project keeps its own.",
  snapTolerance: "Snapping tolerance",
  pixels: "{{value}} px",
  language: "Language",
  deviceLanguage: "Follow the device",
  privacySummary: "Your work stays on this device. No data is collected.",
  about: {
    title: "About",
    tagline: "Drafting and 3D modelling for architecture and interiors",
    version: "Version {{version}}",
    privacy: "Privacy",
    privacyStatement:
      "Lintel collects no data. It has no accounts, no analytics and no advertising, and it never connects to the internet. Your projects stay on this device until you share a file.",
    backups: "Backups",
    backupAdvice:
      "Removing Lintel removes its projects. To keep a copy, share a project as a package and save it somewhere safe.",
    legal: "Legal",
    licenses: "Open-source licences",
  },
};
