/** The structure of assets/licenses.json, which stores each distinct paragraph once. */
export interface LicenseFile {
  readonly paragraphs: readonly string[];
  readonly packages: readonly (readonly [
    packageName: string,
    licenseName: string,
    paragraphIndices: readonly number[],
  ])[];
}

export interface PackageLicense {
  readonly packageName: string;
  readonly licenseName: string;
  readonly paragraphs: readonly string[];
}

/** The inline `require` keeps the file out of the app's start-up. */
export function readLicenses(): PackageLicense[] {
  const file: LicenseFile = require("../../../assets/licenses.json");
  return file.packages.map(([packageName, licenseName, paragraphIndices]) => ({
    packageName,
    licenseName,
    paragraphs: paragraphIndices.map((index) => file.paragraphs[index]),
  }));
}
