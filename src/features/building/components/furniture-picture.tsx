import Svg, { Polygon } from "react-native-svg";

import type { CatalogId } from "@/model/furniture/catalog";
import { getFurniturePreview, PREVIEW_SIZE } from "@/model/furniture/preview";

export function FurniturePicture({ catalogId, size }: { catalogId: CatalogId; size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PREVIEW_SIZE} ${PREVIEW_SIZE}`}>
      {getFurniturePreview(catalogId).map(({ points, color, opacity }, index) => (
        <Polygon key={index} points={points.join(" ")} fill={color} fillOpacity={opacity} />
      ))}
    </Svg>
  );
}
