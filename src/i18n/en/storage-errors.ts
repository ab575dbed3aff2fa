export const storageErrors = {
  "package-too-new": "Made with a newer version",
  "package-unreadable": "Package unreadable",
};
