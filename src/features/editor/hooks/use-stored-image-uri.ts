import { useEffect, useState } from "react";

import { useApp } from "@/features/app-shell/app-context";

import { useDocumentState } from "../editor-context";

/** A stored path is unique and its file never changes, so a repainted picture shows it at once. */
const imageUris = new Map<string, string | null>();

/** Returns undefined while loading, and null when the open project has no file at `storedPath`. */
export function useStoredImageUri(storedPath: string): string | null | undefined {
  const { projectFiles } = useApp();
  const projectId = useDocumentState((state) => state.project.id);
  const cacheKey = `${projectId}/${storedPath}`;
  const [uri, setUri] = useState(imageUris.get(cacheKey));

  useEffect(() => {
    if (uri !== undefined) return;
    void projectFiles
      .getImageUri(projectId, storedPath)
      .catch(() => null)
      .then((imageUri) => {
        imageUris.set(cacheKey, imageUri);
        setUri(imageUri);
      });
  }, [projectFiles, projectId, storedPath, cacheKey, uri]);

  return uri;
}
