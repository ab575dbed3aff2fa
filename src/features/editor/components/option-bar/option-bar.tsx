import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { FurnitureOptions } from "@/features/building/components/furniture-options";
import { MoldingOptions, MoldingPathOptions } from "@/features/building/components/molding-options";
import { OpeningOptions } from "@/features/building/components/opening-options";
import { RoomOptions } from "@/features/building/components/room-options";
import { WallOptions } from "@/features/building/components/wall-options";
import { ImageScaleOptions } from "@/features/tracing/components/image-scale-options";
import { OpeningTool } from "@/tools/building/opening-tool";
import { DimensionTool } from "@/tools/drawing/dimension-tool";
import { PathTool } from "@/tools/drawing/path-tool";
import { ShapeTool } from "@/tools/drawing/shape-tool";
import { ImageScaleTool } from "@/tools/transform/image-scale-tool";

import { DimensionOptions, LabelOptions } from "./annotation-options";
import { FreehandOptions, PathOptions, ShapeOptions } from "./drawing-options";
import { FillOptions } from "./fill-options";
import { ExtrudeOptions, PlanePickerOptions } from "./modeling-options";
import { SelectOptions } from "./select-options";
import { StrokeStyleChip } from "./stroke-style-chip";
import { ToolPrompt } from "./tool-prompt";
import { MoveOptions, RotateOptions, ScaleOptions } from "./transform-options";
import { useEditor, useToolState } from "../../editor-context";

export const OPTION_BAR_HEIGHT = 60;

function ActiveToolOptions() {
  const toolId = useToolState((state) => state.activeToolId);
  const tool = useEditor().toolController.tools[toolId];
  const temporaryTool = useToolState((state) => state.temporaryTool);
  if (temporaryTool instanceof ImageScaleTool) return <ImageScaleOptions tool={temporaryTool} />;
  if (toolId === "wall") return <WallOptions />;
  if (toolId === "moldingPath") return <MoldingPathOptions />;
  if (tool instanceof OpeningTool) return <OpeningOptions key={toolId} tool={tool} />;
  if (tool instanceof PathTool) {
    return (
      <PathOptions key={toolId} tool={tool}>
        {toolId === "polyline" && <StrokeStyleChip />}
      </PathOptions>
    );
  }
  if (tool instanceof ShapeTool) return <ShapeOptions key={toolId} tool={tool} />;
  if (tool instanceof DimensionTool) return <DimensionOptions tool={tool} />;
  switch (toolId) {
    case "select":
      return <SelectOptions />;
    case "freehand":
      return <FreehandOptions />;
    case "room":
      return <RoomOptions />;
    case "molding":
      return <MoldingOptions />;
    case "furniture":
      return <FurnitureOptions />;
    case "extrude":
      return <ExtrudeOptions />;
    case "contourHole":
      return <ToolPrompt step="contour" />;
    case "label":
      return <LabelOptions />;
    case "fill":
      return <FillOptions />;
    case "move":
      return <MoveOptions />;
    case "rotate":
      return <RotateOptions />;
    case "scale":
      return <ScaleOptions />;
    case "linePlane":
    case "facePlane":
      return <PlanePickerOptions step={toolId} />;
  }
}

/** Belongs to the active tool. It wraps on to a second row where its chips do not fit on one. */
export function OptionBar() {
  const { viewStore } = useEditor();
  const reportOverflow = ({ nativeEvent }: LayoutChangeEvent) =>
    viewStore.setState({ optionBarOverflow: nativeEvent.layout.height - OPTION_BAR_HEIGHT });
  return (
    <View testID="option-bar" onLayout={reportOverflow} style={styles.bar}>
      <ActiveToolOptions />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: OPTION_BAR_HEIGHT,
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 12,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
    pointerEvents: "box-none",
  },
});
