import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { useFeedbackState, useViewState } from "@/features/editor/editor-context";
import type { ErrorLocation } from "@/model/edit-error";
import { getViewport } from "@/store/view-store";
import type { Draft, DraftShape } from "@/tools/draft";

import { getPreviewPathData } from "../screen-paths";
import { DraftShapeNode } from "./draft-shape-node";
import { Magnifier } from "./magnifier";
import { PathNode } from "./picture-content";
import { SnapMarker } from "./snap-marker";

/** The error covers the draft's lines, but not its lengths. */
function addErrorShapes(
  shapes: readonly DraftShape[],
  { contour, markers }: ErrorLocation,
): DraftShape[] {
  return [
    ...shapes.filter((shape) => shape.kind !== "length"),
    { kind: "path", rings: [contour], closed: true, tone: "error", isFilled: true },
    ...markers.map((point): DraftShape => ({
      kind: "handle",
      point,
      style: "pivot",
      tone: "error",
    })),
    ...shapes.filter((shape) => shape.kind === "length"),
  ];
}

function DraftLayer({ draft, shapes }: { draft: Draft; shapes: readonly DraftShape[] }) {
  const colors = useColors();
  const viewport = useViewState(getViewport);
  const { cursor, previewElements, previewTransform } = draft;
  return (
    <>
      <Svg testID="draft" {...viewport.size} style={StyleSheet.absoluteFill}>
        {previewElements && !viewport.isPerspective && (
          <PathNode
            pathData={getPreviewPathData(previewElements, viewport, previewTransform)}
            style={{ stroke: colors.selectionOutline, strokeWidth: 1.6 }}
          />
        )}
        {shapes.map((shape, index) => (
          <DraftShapeNode key={index} shape={shape} viewport={viewport} />
        ))}
        {cursor && (
          <SnapMarker kind={cursor.snapKind} position={viewport.toScreenPoint(cursor.point)} />
        )}
      </Svg>
      {cursor && <Magnifier cursor={cursor} shapes={shapes} viewport={viewport} />}
    </>
  );
}

/** The active tool's draft and the location of the last refusal, over any view. */
export function DraftOverlay() {
  const draft = useFeedbackState((state) => state.draft);
  const refusal = useFeedbackState((state) => state.refusal);
  const shapes = refusal ? addErrorShapes(draft.shapes, refusal.location) : draft.shapes;
  if (shapes.length === 0 && !draft.previewElements && !draft.cursor) return null;
  return <DraftLayer draft={draft} shapes={shapes} />;
}
