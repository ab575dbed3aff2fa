import { useEffect, useState } from "react";
import { G, Image } from "react-native-svg";

import type { Picture, PictureImage } from "@/display-list/picture/types";
import { useApp } from "@/features/app-shell/app-context";
import { useDocumentState } from "@/features/editor/editor-context";

import { PictureContent } from "./picture-content";

/** The side of the square that an image is laid out in before its matrix applies. */
const IMAGE_LAYOUT_SIZE = 1000;

/** A stored path is unique and its file never changes, so a repainted picture shows it at once. */
const imageUris = new Map<string, string | null>();

function ImageNode({ storedPath, matrix, opacity }: PictureImage) {
  const { projectFiles } = useApp();
  const projectId = useDocumentState((state) => state.project.id);
  const cacheKey = `${projectId}/${storedPath}`;
  const [uri, setUri] = useState(imageUris.get(cacheKey));

  useEffect(() => {
    if (uri !== undefined) return;
    void projectFiles.getImageUri(projectId, storedPath).then((imageUri) => {
      imageUris.set(cacheKey, imageUri);
      setUri(imageUri);
    });
  }, [projectFiles, projectId, storedPath, cacheKey, uri]);

  if (!uri) return null;
  return (
    <G transform={`matrix(${matrix.join(" ")}) scale(${1 / IMAGE_LAYOUT_SIZE})`}>
      <Image
        href={uri}
        width={IMAGE_LAYOUT_SIZE}
        height={IMAGE_LAYOUT_SIZE}
        preserveAspectRatio="none"
        opacity={opacity}
      />
    </G>
  );
}

/** A picture of the open project, its reference images included. */
export function ProjectPicture({ picture }: { picture: Picture }) {
  return (
    <PictureContent
      picture={picture}
      renderImage={(image, key) => <ImageNode key={key} {...image} />}
    />
  );
}
