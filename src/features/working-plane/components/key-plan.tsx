import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { useShallow } from "zustand/shallow";

import { useColors } from "@/components/color-scheme";
import { PicturePainter } from "@/display-list/picture/picture-painter";
import { DrawingProgress } from "@/features/canvas-2d/components/drawing-progress";
import { PathNode, PictureContent } from "@/features/canvas-2d/components/picture-content";
import { useDrawingIndex, useDrawings } from "@/features/canvas-2d/hooks/use-drawings";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { getRingPathData } from "@/features/canvas-2d/screen-paths";
import {
  useDocumentState,
  useEditor,
  useLengthFormat,
  useViewState,
} from "@/features/editor/editor-context";
import { isBoundsEmpty } from "@/geometry/bounds";
import { getMeanScale2 } from "@/geometry/matrix2";
import {
  getPlaneAxes,
  getPlaneOffset,
  getSignedDistance,
  offsetPlane,
  toWorldPoint,
} from "@/geometry/plane";
import type { Bounds, Plane, ScreenPoint, Size } from "@/geometry/types";
import { addScaledVector3 } from "@/geometry/vector3";
import { snapLength } from "@/tools/point-input";
import {
  createOrthographicViewport,
  fitOrthographicCamera,
  getScreenMatrix,
} from "@/tools/viewport/orthographic";
import type { Viewport } from "@/tools/viewport/viewport";

const EMPTY_PLAN_BOUNDS: Bounds = { minX: -5, minY: -5, maxX: 5, maxY: 5 };
const MARGIN = 13;
const ARROW_SIZE = 6;
const OMITTED_TYPES = ["dimension", "label", "fill"];

/** Below this many points per metre, furniture and moldings would only blur the walls. */
const MIN_FITTINGS_SCALE = 3;
const FITTING_TYPES = ["furniture", "molding"];

function usePlanPainter(size: Size) {
  const { viewController } = useEditor();
  const palette = useCanvasPalette();
  const lengthFormat = useLengthFormat();
  const groundPlane = useViewState((state) => state.planes.ground);
  const bounds = useDocumentState(
    useShallow(() => viewController.getDrawingIndex(groundPlane).getBounds()),
  );

  return useMemo(() => {
    const insets = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    const camera = fitOrthographicCamera(
      isBoundsEmpty(bounds) ? EMPTY_PLAN_BOUNDS : bounds,
      size,
      insets,
    );
    const matrix = getScreenMatrix(camera, size);
    return {
      painter: new PicturePainter({ matrix, size, palette, lengthFormat, medium: "miniature" }),
      viewport: createOrthographicViewport(camera, groundPlane, size),
    };
  }, [bounds, size, palette, lengthFormat, groundPlane]);
}

/** It is memoised and has its own `<Svg>`, so that dragging the plane does not redraw it. */
const PlanPicture = memo(function PlanPicture({ painter }: { painter: PicturePainter }) {
  const { matrix, size } = painter.options;
  const layers = useDocumentState((state) => state.project.layers);
  const index = useDrawingIndex(useViewState((state) => state.planes.ground));
  const { drawings, buildRemainder } = useDrawings(index, painter.visibleBounds);
  if (buildRemainder) return <DrawingProgress createTask={buildRemainder} isCompact />;

  const omittedTypes = OMITTED_TYPES.concat(
    getMeanScale2(matrix) < MIN_FITTINGS_SCALE ? FITTING_TYPES : [],
  );
  const shownDrawings = drawings.filter(
    ({ element }) => !omittedTypes.includes(element.elementType),
  );
  return (
    <Svg {...size}>
      <PictureContent picture={painter.paintDrawings(shownDrawings, layers)} />
    </Svg>
  );
});

/** The plane's line across the plan, and an arrow in the direction of view. */
function getSectionMarkPathData(plane: Plane, viewport: Viewport): string {
  const { width, height } = viewport.size;
  const center = toWorldPoint(
    viewport.plane,
    viewport.toPlanePoint({ x: width / 2, y: height / 2 }),
  );
  const origin = addScaledVector3(center, plane.normal, -getSignedDistance(plane, center));
  const pixelSize = 1 / viewport.getPixelsPerMeter(origin);
  const getPoint = (along: number, ahead: number) =>
    addScaledVector3(
      addScaledVector3(origin, getPlaneAxes(plane).u, along * pixelSize),
      plane.normal,
      -ahead * pixelSize,
    );
  const arrow = [getPoint(-ARROW_SIZE, 0), getPoint(ARROW_SIZE, 0), getPoint(0, 1.4 * ARROW_SIZE)];
  return (
    getRingPathData([getPoint(-width, 0), getPoint(width, 0)], false, viewport) +
    getRingPathData(arrow, true, viewport)
  );
}

/** A small plan that shows the elevation's plane. Dragging moves the plane. */
export function KeyPlan({ size }: { size: Size }) {
  const colors = useColors();
  const { context, viewController } = useEditor();
  const plane = useViewState((state) => state.planes.elevation);
  const [draggedPlane, setDraggedPlane] = useState<Plane | null>(null);
  const { painter, viewport } = usePlanPainter(size);

  function getPlaneAt(screenPoint: ScreenPoint): Plane {
    const point = toWorldPoint(viewport.plane, viewport.toPlanePoint(screenPoint));
    const offset = snapLength(context, getPlaneOffset({ ...plane, origin: point }));
    return offsetPlane(plane, offset - getPlaneOffset(plane));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onUpdate((event) => setDraggedPlane(getPlaneAt(event)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) viewController.setWorkingPlane(getPlaneAt(event));
    })
    .onFinalize(() => setDraggedPlane(null));

  const markStyle = {
    stroke: colors.selectionOutline,
    fill: colors.selectionOutline,
    strokeWidth: 2,
  };
  return (
    <GestureDetector gesture={drag}>
      <View testID="key-plan" collapsable={false} style={size}>
        <PlanPicture painter={painter} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <PathNode
            pathData={getSectionMarkPathData(draggedPlane ?? plane, viewport)}
            style={markStyle}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
