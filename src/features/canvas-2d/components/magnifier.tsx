import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { SHADOWS } from "@/constants/layout";
import { paintGrid } from "@/display-list/picture/grid";
import { PicturePainter } from "@/display-list/picture/picture-painter";
import {
  useDocumentState,
  useEditor,
  useLengthFormat,
  useViewState,
} from "@/features/editor/editor-context";
import { toPlanePoint } from "@/geometry/plane";
import { clampNumber } from "@/geometry/scalar";
import type { Matrix2, Point2, ScreenPoint, Size } from "@/geometry/types";
import { addVectors } from "@/geometry/vector2";
import type { Draft, DraftShape } from "@/tools/draft";
import {
  type Insets,
  projectPlanePoint,
  toPlaneDistance,
  type Viewport,
} from "@/tools/viewport/viewport";

import { useCanvasPalette } from "../palettes";
import { DraftShapeNode } from "./draft-shape-node";
import { ProjectPicture } from "./project-picture";
import { SnapMarker } from "./snap-marker";

const RADIUS = 48;
const SIZE: Size = { width: 2 * RADIUS, height: 2 * RADIUS };
const ZOOM = 2;
const FINGER_CLEARANCE = 100;
const CONTROL_CLEARANCE = 16;

/** Above the finger, or beside it when the finger is near the top of the canvas. */
function getMagnifierCenter({ x, y }: ScreenPoint, canvasSize: Size, insets: Insets): ScreenPoint {
  const minX = insets.left + CONTROL_CLEARANCE + RADIUS;
  const minY = insets.top + CONTROL_CLEARANCE + RADIUS;
  const maxX = canvasSize.width - insets.right - CONTROL_CLEARANCE - RADIUS;
  if (y - FINGER_CLEARANCE >= minY)
    return { x: clampNumber(x, minX, maxX), y: y - FINGER_CLEARANCE };
  return { x: x + FINGER_CLEARANCE <= maxX ? x + FINGER_CLEARANCE : x - FINGER_CLEARANCE, y: minY };
}

/** Maps the working plane around `point` to the magnifier. In Perspective it is a local estimate. */
function getMagnifierMatrix(point: Point2, viewport: Viewport): Matrix2 {
  const step = toPlaneDistance(viewport, point, 1);
  const origin = projectPlanePoint(viewport, point);
  const getAxis = (offset: Point2): Point2 => {
    const { x, y } = projectPlanePoint(viewport, addVectors(point, offset));
    return [((x - origin.x) * ZOOM) / step, ((y - origin.y) * ZOOM) / step];
  };
  const [a, b] = getAxis([step, 0]);
  const [c, d] = getAxis([0, step]);
  return [a, b, c, d, RADIUS - a * point[0] - c * point[1], RADIUS - b * point[0] - d * point[1]];
}

interface MagnifierProps {
  cursor: NonNullable<Draft["cursor"]>;
  shapes: readonly DraftShape[];
  viewport: Viewport;
}

/** Shows what the finger hides, and names the snap. */
export function Magnifier({ cursor, shapes, viewport }: MagnifierProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { viewController } = useEditor();
  const { layers, gridSpacing } = useDocumentState((state) => state.project);
  const painter = new PicturePainter({
    matrix: getMagnifierMatrix(toPlanePoint(viewport.plane, cursor.point), viewport),
    size: SIZE,
    palette: useCanvasPalette(),
    lengthFormat: useLengthFormat(),
    medium: "magnifier",
  });
  const drawings = viewController.getDrawingIndex().findDrawings(painter.visibleBounds);
  const gridPaths = viewport.isPerspective ? [] : paintGrid(gridSpacing, colors, painter.options);
  const picture = {
    shapes: [...gridPaths, ...painter.paintDrawings(drawings, layers).shapes],
    texts: [],
  };
  const focus = viewport.toScreenPoint(cursor.point);
  const center = getMagnifierCenter(
    focus,
    viewport.size,
    useViewState((state) => state.controlInsets),
  );

  return (
    <View
      testID="magnifier"
      style={[styles.magnifier, { left: center.x - RADIUS, top: center.y - RADIUS }]}
    >
      <View style={[styles.lens, { backgroundColor: colors.canvasBackground }]}>
        <Svg {...SIZE}>
          <ProjectPicture picture={picture} />
          <G
            transform={`translate(${RADIUS} ${RADIUS}) scale(${ZOOM}) translate(${-focus.x} ${-focus.y})`}
          >
            {shapes.map(
              (shape, index) =>
                shape.kind === "path" && (
                  <DraftShapeNode key={index} shape={shape} viewport={viewport} />
                ),
            )}
          </G>
          <SnapMarker kind={cursor.snapKind} position={{ x: RADIUS, y: RADIUS }} />
        </Svg>
      </View>
      <View style={[styles.rim, { borderColor: colors.foreground }]} />
      {cursor.snapKind && (
        <View style={styles.captionRow}>
          <View style={[styles.caption, { backgroundColor: colors.foreground }]}>
            <AppText variant="label" color={colors.canvasBackground} numberOfLines={1}>
              {t(`editor.snapKinds.${cursor.snapKind}`)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: { position: "absolute", ...SIZE },
  lens: { ...SIZE, borderRadius: RADIUS, overflow: "hidden" },
  rim: {
    position: "absolute",
    inset: -1,
    borderRadius: RADIUS + 1,
    borderWidth: 2,
    boxShadow: SHADOWS.floating,
  },
  captionRow: { position: "absolute", left: -40, right: -40, bottom: -10, alignItems: "center" },
  caption: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 11 },
});
