import { useTranslation } from "react-i18next";

import type { NumberControlProps } from "@/components/number-field";
import { useProjectUnit } from "@/features/editor/editor-context";
import { detectRegularShape } from "@/geometry/contour-editing";
import type { Plane, Point2, Polyline } from "@/geometry/types";
import { assertPositiveLength } from "@/model/validation";

/** Returns the size controls of a rectangle, circle or ellipse, and none for another contour. */
export function useSizeControls(
  contour: Polyline | null,
  planeKind: Plane["kind"],
  onChange: (points: readonly Point2[]) => void,
): NumberControlProps[] {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const shape = contour && detectRegularShape(contour);
  if (!shape) return [];
  const [width, depth] = shape.size;
  const createControl = (label: string, value: number, getSize: (length: number) => Point2) => ({
    label,
    value,
    unit,
    onCommit(length: number) {
      assertPositiveLength(length);
      onChange(shape.resize(getSize(length)));
    },
  });
  if (shape.kind === "circle")
    return [createControl(t("inspector.diameter"), width, (length) => [length, length])];
  return [
    createControl(t("inspector.width"), width, (length) => [length, depth]),
    createControl(
      t(planeKind === "ground" ? "inspector.depth" : "inspector.height"),
      depth,
      (length) => [width, length],
    ),
  ];
}
