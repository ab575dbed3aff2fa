import { useTranslation } from "react-i18next";

import { useLengthFormat } from "@/features/editor/editor-context";
import type { Plane } from "@/geometry/types";
import { getElevationSide, getPlanePosition } from "@/model/elevation-planes";
import { formatDimensionWithUnit } from "@/model/units";

/** Returns a function that names a plane, as in "Front · 3.20 m". */
export function usePlaneName(): (plane: Plane) => string {
  const { t } = useTranslation();
  const format = useLengthFormat();
  return (plane) => {
    const position = getPlanePosition(plane);
    if (plane.kind === "ground" && position === 0) return t("planes.ground");
    const name =
      plane.kind === "ground"
        ? t("planes.level")
        : t(`planes.sides.${getElevationSide(plane) ?? "angled"}`);
    return `${name} · ${formatDimensionWithUnit(position, format).replace("-", "−")}`;
  };
}
