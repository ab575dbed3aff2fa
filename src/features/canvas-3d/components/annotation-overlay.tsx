import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { getDimensionText } from "@/display-list/picture/paint-dimension";
import { getTranslation } from "@/features/canvas-2d/components/draft-shape-node";
import { TextNode } from "@/features/canvas-2d/components/picture-content";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { useDocumentState, useLengthFormat, useViewState } from "@/features/editor/editor-context";
import { doBoundsIntersect } from "@/geometry/bounds";
import { toWorldPoint } from "@/geometry/plane";
import type { Bounds, Point3, ScreenPoint } from "@/geometry/types";
import { getMidpoint } from "@/geometry/vector2";
import { getDimensionLine, getMeasuredLength } from "@/model/dimension";
import { filterByType } from "@/model/elements";
import { estimateTextWidth } from "@/model/label";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { LengthFormat } from "@/model/units";
import { getVisibleElements } from "@/store/document-store";
import { getViewport } from "@/store/view-store";
import type { Viewport } from "@/tools/viewport/viewport";

const FONT_SIZE = 12;
const TAG_HEIGHT = 18;
const MAX_TAG_COUNT = 40;

interface Annotation {
  readonly id: string;
  readonly text: string;
  readonly point: Point3;
}

function getAnnotations(elements: readonly ResolvedElement[], format: LengthFormat): Annotation[] {
  const dimensions = filterByType(elements, "dimension").map((dimension) => {
    const { start, end } = getDimensionLine(dimension);
    const text = getDimensionText(getMeasuredLength(dimension), dimension.textOverride, format);
    return {
      id: dimension.id,
      text,
      point: toWorldPoint(dimension.plane, getMidpoint(start, end)),
    };
  });
  const labels = filterByType(elements, "label").map(({ id, text, plane, position }) => ({
    id,
    text,
    point: toWorldPoint(plane, position),
  }));
  return dimensions.concat(labels);
}

/** Keeps the annotations that are on screen and do not cover an earlier one. */
function layOutTags(annotations: readonly Annotation[], viewport: Viewport) {
  const screenBounds = { minX: 0, minY: 0, maxX: viewport.size.width, maxY: viewport.size.height };
  const tags: (Annotation & { center: ScreenPoint; width: number; bounds: Bounds })[] = [];
  for (const annotation of annotations) {
    const center = viewport.toScreenPoint(annotation.point);
    const width = estimateTextWidth(annotation.text, FONT_SIZE) + 10;
    const bounds = {
      minX: center.x - width / 2,
      maxX: center.x + width / 2,
      minY: center.y - TAG_HEIGHT / 2,
      maxY: center.y + TAG_HEIGHT / 2,
    };
    if (
      !doBoundsIntersect(bounds, screenBounds) ||
      tags.some((tag) => doBoundsIntersect(tag.bounds, bounds))
    )
      continue;
    if (tags.push({ ...annotation, center, width, bounds }) === MAX_TAG_COUNT) break;
  }
  return tags;
}

function AnnotationTags({ annotations }: { annotations: readonly Annotation[] }) {
  const palette = useCanvasPalette();
  const viewport = useViewState(getViewport);
  return (
    <Svg {...viewport.size} style={StyleSheet.absoluteFill}>
      {layOutTags(annotations, viewport).map(({ id, text, center, width }) => (
        <G key={id} transform={getTranslation(center)}>
          <Rect
            x={-width / 2}
            y={-TAG_HEIGHT / 2}
            width={width}
            height={TAG_HEIGHT}
            rx={TAG_HEIGHT / 2}
            fill={palette.paper}
            fillOpacity={0.88}
          />
          <TextNode
            text={text}
            position={[0, 4.3]}
            anchor="middle"
            rotation={0}
            fontSize={FONT_SIZE}
            color={palette.ink}
          />
        </G>
      ))}
    </Svg>
  );
}

/** The text of dimensions and labels in Perspective, upright and at a constant size. */
export function AnnotationOverlay() {
  const elements = useDocumentState(getVisibleElements);
  const format = useLengthFormat();
  const annotations = useMemo(() => getAnnotations(elements, format), [elements, format]);
  return annotations.length > 0 && <AnnotationTags annotations={annotations} />;
}
