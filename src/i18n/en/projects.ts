export const projects = {
  title: "Projects",
  new: "New",
  open: "Open",
  newProject: "New project",
  createProject: "Create project",
  renameProject: "Rename project",
  loading: "Loading projects",
  today: "Today, {{time}}",
  yesterday: "Yesterday",
  actions: "Actions for {{name}}",
  sharePackage: "Share package",
  copySuffix: "copy",
  fields: {
    namePlaceholder: "Flat, house or site",
    nameInvalid: "Enter a name of 1 to {{maximum}} characters",
    unit: "Unit",
    gridSpacing: "Grid spacing",
    defaultHeight: "Wall height",
    background: "Background",
  },
  search: { open: "Search", field: "Search projects", clear: "Clear search" },
  empty: {
    title: "No projects yet",
    description: "Draw a plan and raise it into 3D, or open a package from a colleague.",
  },
  noMatch: {
    title: "No matching projects",
    description: "No project has “{{query}}” in its name.",
  },
  loadError: {
    title: "Projects could not be loaded",
    description: "Lintel could not read this device’s storage. Nothing has been changed.",
  },
  damaged: {
    name: "Damaged project",
    status: "Unreadable",
    description:
      "This project’s file is damaged, and Lintel has left it untouched. Share it to keep a copy for repair, or delete it from this device.",
  },
  recovered: {
    title: "Project recovered",
    description:
      "The last save was interrupted, so Lintel went back to the save before it. Your latest changes may be missing.",
  },
  deleteConfirmation: {
    title: "Delete project?",
    message: "“{{name}}” will be removed from this device. This cannot be undone.",
  },
  deleted: "Deleted “{{name}}”",
  duplicated: "Created “{{name}}”",
  progress: {
    importing: "Importing…",
    duplicating: "Duplicating…",
    packing: "Preparing package…",
    deleting: "Deleting…",
  },
  import: {
    done: "Imported “{{name}}”",
    failed: "Import failed",
    advice: {
      "package-too-new": "Update Lintel, then import this package again.",
      "package-unreadable":
        "This file is damaged or is not a Lintel package. Ask the sender to share it again.",
    },
    chooseAnother: "Choose another file",
  },
};
