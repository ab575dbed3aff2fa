import type { TFunction } from "i18next";

import { getMoldingTitle, getRoomTitle } from "@/features/building/building-titles";
import { detectRegularShape } from "@/geometry/contour-editing";
import { getPolygonArea, getSignedArea } from "@/geometry/polygon";
import { getPolylineLength } from "@/geometry/segment";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Stroke } from "@/model/schemas/elements";
import { formatArea, formatDimensionWithUnit, type LengthFormat } from "@/model/units";

function getStrokeTitle(stroke: Stroke, format: LengthFormat, t: TFunction): string {
  const name = t(`inspector.types.${detectRegularShape(stroke)?.kind ?? stroke.kind}`);
  const measurement = stroke.closed
    ? formatArea(Math.abs(getSignedArea(stroke.points)), format.decimalSeparator)
    : formatDimensionWithUnit(getPolylineLength(stroke), format);
  return `${name} · ${measurement}`;
}

export function getSelectionTitle(
  elements: readonly ResolvedElement[],
  format: LengthFormat,
  t: TFunction,
): string {
  if (elements.length > 1) return t("inspector.selectedCount", { count: elements.length });
  const [element] = elements;
  switch (element.elementType) {
    case "stroke":
      return getStrokeTitle(element, format, t);
    case "fill":
      return `${t("inspector.types.fill")} · ${formatArea(getPolygonArea(element), format.decimalSeparator)}`;
    case "importedAsset":
    case "referenceImage":
      return element.fileName;
    case "wall":
      return t("tools.names.wall");
    case "opening":
      return t(`tools.names.${element.kind}`);
    case "room":
      return getRoomTitle(element, format, t);
    case "molding":
      return getMoldingTitle(element, format, t);
    case "furniture":
      return t(`catalog.furniture.${element.catalogId}`);
    default:
      return t(`inspector.types.${element.elementType}`);
  }
}
