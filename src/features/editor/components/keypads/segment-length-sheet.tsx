import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, type Option } from "@/components/chip";
import { KeypadSheet } from "@/components/keypad/keypad-sheet";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import type { SegmentEnd } from "@/geometry/contour-editing";
import { getSegments } from "@/geometry/segment";
import type { Polyline, Segment } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";
import { getWorldBounds } from "@/meshes/element-mesh";
import { LENGTH_LABEL_REACH } from "@/tools/length-label";
import { chooseMovingEnd } from "@/tools/selection/moving-end";
import { projectPlanePoint, type Viewport } from "@/tools/viewport/viewport";

import { useEditor, useProjectUnit } from "../../editor-context";

type MovingPart = SegmentEnd | "contour";

/** A length that grows by more than this factor brings the whole shape back into view. */
const MAX_CORRECTION_FACTOR = 1.1;

/** Names the two ends by where they lie on screen, the left or bottom one first. */
function getNamedEnds(segment: Segment, viewport: Viewport) {
  const start = projectPlanePoint(viewport, segment.start);
  const end = projectPlanePoint(viewport, segment.end);
  const isHorizontal = Math.abs(end.x - start.x) >= Math.abs(end.y - start.y);
  const names = isHorizontal ? (["left", "right"] as const) : (["bottom", "top"] as const);
  const isStartFirst = isHorizontal ? start.x < end.x : start.y > end.y;
  const ends: SegmentEnd[] = isStartFirst ? ["start", "end"] : ["end", "start"];
  return ends.map((value, index) => ({ value, name: names[index] }));
}

/** Types a new length for the tapped segment. One of its ends moves, or a whole stroke scales. */
export function SegmentLengthSheet({ contour, index }: { contour: Polyline; index: number }) {
  const { t } = useTranslation();
  const { context, toolController, viewController } = useEditor();
  const { select } = toolController.tools;
  const segment = getSegments({ ...contour, closed: true })[index];
  const oldLength = getDistance(segment.start, segment.end);
  const entry = useNumberEntry(oldLength, useProjectUnit());
  const namedEnds = getNamedEnds(segment, context.getViewport());
  const options: Option<MovingPart>[] = namedEnds.map(({ value, name }) => ({
    value,
    label: t(`tools.movingEnds.${name}`),
  }));
  const [movingPart, setMovingPart] = useState<MovingPart>(() =>
    chooseMovingEnd(contour, index, namedEnds[1].value),
  );
  const [element] = context.getSelectedElements();
  if (element?.elementType === "stroke" && element.points.length > 2) {
    options.push({ value: "contour", label: t("tools.actions.scaleShape") });
  }

  function commitLength(length: number) {
    if (movingPart === "contour") select.scaleActiveContour(length);
    else select.setActiveSegmentLength(length, movingPart);
    if (length > oldLength * MAX_CORRECTION_FACTOR) {
      viewController.revealBounds(getWorldBounds(context.getSelectedElements()), {
        canZoomOut: true,
        bottomMargin: LENGTH_LABEL_REACH,
      });
    }
  }

  return (
    <KeypadSheet
      label={t("tools.actions.length")}
      entry={entry}
      onCommit={commitLength}
      onClose={() => select.clearActivePart()}
    >
      <ChipGroup options={options} value={movingPart} onChange={setMovingPart} />
    </KeypadSheet>
  );
}
