/** The files beside a project's project.json. Paths are relative to the project's directory. */
export interface ProjectFiles {
  /** Stores `bytes` in `assets/` under a generated name, and resolves to that path. */
  addAsset(projectId: string, bytes: Uint8Array, extension: string): Promise<string>;
  /** Resolves to null when the file is missing. */
  readFile(projectId: string, path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI for an image component, or to null when the file is missing. */
  getImageUri(projectId: string, path: string): Promise<string | null>;
  /** Moves the PNG at `pngUri` into the project, and updates the project's summary. */
  saveThumbnail(projectId: string, pngUri: string): Promise<void>;
  /**
   * Deletes the assets that neither the saved project nor its backup refers to. Call it only while
   * the project has no undo history.
   */
  removeUnusedAssets(projectId: string): Promise<void>;
}
