import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { getTranslation } from "@/features/canvas-2d/components/draft-shape-node";
import { TextNode } from "@/features/canvas-2d/components/picture-content";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import {
  useDocumentState,
  useEditor,
  useLengthFormat,
  useViewState,
} from "@/features/editor/editor-context";
import { getVisibleCollections } from "@/store/document-store";
import { getViewport } from "@/store/view-store";
import type { Viewport } from "@/tools/viewport/viewport";

import {
  type Annotation,
  findVisibleAnnotations,
  TAG_FONT_SIZE,
  TAG_HEIGHT,
} from "../annotation-tags";

function AnnotationTags({ annotations }: { annotations: readonly Annotation[] }) {
  const palette = useCanvasPalette();
  const viewport = useViewState(getViewport);
  return (
    <Svg {...viewport.size} style={StyleSheet.absoluteFill}>
      {annotations.map(({ id, text, point, width }) => (
        <G key={id} transform={getTranslation(viewport.toScreenPoint(point))}>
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
            fontSize={TAG_FONT_SIZE}
            color={palette.ink}
          />
        </G>
      ))}
    </Svg>
  );
}

/** Casts a ray to each annotation, so it renders only when the project or `viewport` changes. */
const VisibleAnnotations = memo(function VisibleAnnotations({ viewport }: { viewport: Viewport }) {
  const { context } = useEditor();
  useDocumentState(getVisibleCollections);
  const model = { meshIndex: context.getMeshIndex(), materials: context.getProject().materials };
  const annotations = findVisibleAnnotations(model, viewport, useLengthFormat());
  return annotations.length > 0 && <AnnotationTags annotations={annotations} />;
});

/**
 * The text of dimensions and labels in Perspective, upright and at a constant size. While the
 * camera moves, it keeps the tags that were visible when it was last at rest.
 */
export function AnnotationOverlay() {
  const currentViewport = useViewState((state) => (state.isNavigating ? null : getViewport(state)));
  const [restingViewport, setRestingViewport] = useState(currentViewport);
  if (currentViewport && currentViewport !== restingViewport) setRestingViewport(currentViewport);
  return restingViewport && <VisibleAnnotations viewport={restingViewport} />;
}
