import { useEffect, useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import { THUMBNAIL_PATH } from "@/model/project";
import type { ProjectSummary } from "@/persistence/project-store";

/** Returns undefined while the file is being located, and null when there is none. */
export function useThumbnailUri({ id, thumbnailVersion }: ProjectSummary) {
  const { projectFiles } = useApp();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    if (thumbnailVersion === null) return;
    projectFiles.getImageUri(id, THUMBNAIL_PATH).then(setUri, () => setUri(null));
  }, [projectFiles, id, thumbnailVersion]);

  return thumbnailVersion === null ? null : uri;
}
