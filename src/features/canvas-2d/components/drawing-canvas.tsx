import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { paintGrid, paintGroundLine } from "@/display-list/picture/grid";
import { paintSelection } from "@/display-list/picture/paint-selection";
import { PicturePainter } from "@/display-list/picture/picture-painter";
import { useDocumentState, useLengthFormat, useViewState } from "@/features/editor/editor-context";
import type { Size } from "@/geometry/types";
import { getSelectedElements } from "@/store/document-store";
import { getWorkingPlane } from "@/store/view-store";
import { getScreenMatrix, type OrthographicCamera } from "@/tools/viewport/orthographic";

import { DrawingProgress } from "./drawing-progress";
import { useDrawingIndex, useDrawings } from "../hooks/use-drawings";
import { PICTURE_OVERSCAN, usePaintedCamera } from "../hooks/use-painted-camera";
import { useCanvasPalette } from "../palettes";
import { PictureContent } from "./picture-content";
import { ProjectPicture } from "./project-picture";

function ContentLayer({ painter }: { painter: PicturePainter }) {
  const colors = useColors();
  const index = useDrawingIndex(useViewState(getWorkingPlane));
  const { layers, gridSpacing } = useDocumentState((state) => state.project);
  const { options } = painter;
  const { plane } = index.view;
  const { drawings, buildRemainder } = useDrawings(index, painter.visibleBounds);
  const { shapes, texts } = painter.paintDrawings(drawings, layers);
  const groundLines =
    plane.kind === "elevation" ? [paintGroundLine(-plane.origin[2], options)] : [];
  const picture = {
    shapes: [...paintGrid(gridSpacing, colors, options), ...groundLines, ...shapes],
    texts,
  };
  return (
    <>
      <Svg testID="drawing" {...options.size} style={StyleSheet.absoluteFill}>
        <ProjectPicture picture={picture} />
      </Svg>
      {buildRemainder && <DrawingProgress createTask={buildRemainder} />}
    </>
  );
}

/** A separate `<Svg>`, so that a change of selection does not redraw the content. */
function SelectionLayer({ painter }: { painter: PicturePainter }) {
  const colors = useColors();
  const index = useDrawingIndex(useViewState(getWorkingPlane));
  const drawings = useDocumentState(getSelectedElements).flatMap(
    ({ id }) => index.getDrawing(id) ?? [],
  );
  if (drawings.length === 0) return null;
  return (
    <Svg {...painter.options.size} style={StyleSheet.absoluteFill}>
      <PictureContent
        picture={paintSelection(drawings, colors.selectionOutline, painter.options)}
      />
    </Svg>
  );
}

interface CameraTransformProps {
  paintedCamera: OrthographicCamera;
  liveCamera: SharedValue<OrthographicCamera>;
  size: Size;
  children: ReactNode;
}

/** Moves a picture painted for one camera to where the live camera sees it. */
function CameraTransform({ paintedCamera, liveCamera, size, children }: CameraTransformProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { center, pixelsPerMeter } = liveCamera.get();
    return {
      transform: [
        { translateX: (paintedCamera.center[0] - center[0]) * pixelsPerMeter },
        { translateY: (center[1] - paintedCamera.center[1]) * pixelsPerMeter },
        { scale: pixelsPerMeter / paintedCamera.pixelsPerMeter },
      ],
    };
  });
  return <Animated.View style={[size, transformStyle]}>{children}</Animated.View>;
}

/** Top and Elevation: the display list as SVG, over the GL canvas. */
export function DrawingCanvas({ viewMode }: { viewMode: "top" | "elevation" }) {
  const palette = useCanvasPalette();
  const lengthFormat = useLengthFormat();
  const canvasSize = useViewState((state) => state.canvasSize);
  const { paintedCamera, liveCamera } = usePaintedCamera(viewMode);

  const painter = useMemo(() => {
    const size = {
      width: canvasSize.width * PICTURE_OVERSCAN,
      height: canvasSize.height * PICTURE_OVERSCAN,
    };
    const matrix = getScreenMatrix(paintedCamera, size);
    return new PicturePainter({ matrix, size, palette, lengthFormat, medium: "screen" });
  }, [paintedCamera, canvasSize, palette, lengthFormat]);

  // The key replaces the picture and its transform in one commit, so neither is a frame late.
  return (
    <View style={[styles.canvas, { backgroundColor: palette.paper }]}>
      <CameraTransform
        key={painter.options.matrix.join()}
        paintedCamera={paintedCamera}
        liveCamera={liveCamera}
        size={painter.options.size}
      >
        <ContentLayer painter={painter} />
        <SelectionLayer painter={painter} />
      </CameraTransform>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
