import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { KeypadSheet } from "@/components/keypad/keypad-sheet";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import type { SegmentEnd } from "@/geometry/contour-editing";
import type { Segment } from "@/geometry/types";
import { getDistance } from "@/geometry/vector2";
import { projectPlanePoint, type Viewport } from "@/tools/viewport/viewport";

import { useEditor, useProjectUnit } from "../../editor-context";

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

/** Types a new length for the tapped segment, and chooses the end that moves. */
export function SegmentLengthSheet({ segment }: { segment: Segment }) {
  const { t } = useTranslation();
  const { context, toolController } = useEditor();
  const { select } = toolController.tools;
  const entry = useNumberEntry(getDistance(segment.start, segment.end), useProjectUnit());
  const namedEnds = getNamedEnds(segment, context.getViewport());
  const [movingEnd, setMovingEnd] = useState(namedEnds[1].value);
  return (
    <KeypadSheet
      label={t("tools.actions.length")}
      entry={entry}
      onCommit={(length) => select.setActiveSegmentLength(length, movingEnd)}
      onClose={() => select.clearActivePart()}
    >
      <ChipGroup
        options={namedEnds.map(({ value, name }) => ({
          value,
          label: t(`tools.movingEnds.${name}`),
        }))}
        value={movingEnd}
        onChange={setMovingEnd}
      />
    </KeypadSheet>
  );
}
