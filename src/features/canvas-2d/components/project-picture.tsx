import { G, Image } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import type { Picture, PictureImage } from "@/display-list/picture/types";
import { useStoredImageUri } from "@/features/editor/hooks/use-stored-image-uri";
import { transformPoints2 } from "@/geometry/matrix2";
import { createRectangle } from "@/geometry/shapes";

import { PathNode, PictureContent } from "./picture-content";

/** The side of the square that an image is laid out in before its matrix applies. */
const IMAGE_LAYOUT_SIZE = 1000;

/** A crossed-out frame for an image whose file is missing. */
function MissingImageNode({ matrix }: Pick<PictureImage, "matrix">) {
  const color = useColors().statusNegative;
  const corners = transformPoints2(matrix, createRectangle([0, 0], [1, 1]));
  const [a, b, c, d] = corners.map((corner) => corner.join(" "));
  return (
    <PathNode
      pathData={`M${a}L${b}L${c}L${d}ZM${a}L${c}M${b}L${d}`}
      style={{ stroke: color, strokeWidth: 1, fill: color, fillOpacity: 0.05 }}
    />
  );
}

function ImageNode({ storedPath, matrix, opacity }: PictureImage) {
  const uri = useStoredImageUri(storedPath);
  if (uri === undefined) return null;
  if (uri === null) return <MissingImageNode matrix={matrix} />;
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
