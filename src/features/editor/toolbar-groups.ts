import type { IconName } from "@/components/icon";
import type { en } from "@/i18n/en";
import type { ToolId } from "@/tools/tool-set";

export interface ToolbarGroup {
  readonly name: keyof typeof en.tools.groups;
  readonly icon: IconName;
  /** With more than one, the tile opens a flyout. */
  readonly tools: readonly { readonly id: ToolId; readonly icon: IconName }[];
}

function createSingleToolGroup(id: ToolId & ToolbarGroup["name"], icon: IconName): ToolbarGroup {
  return { name: id, icon, tools: [{ id, icon }] };
}

export const TOOLBAR_GROUPS: readonly ToolbarGroup[] = [
  createSingleToolGroup("select", "cursor-default-outline"),
  createSingleToolGroup("freehand", "gesture"),
  createSingleToolGroup("polyline", "vector-polyline"),
  {
    name: "lasso",
    icon: "vector-rectangle",
    tools: [
      { id: "polygonLasso", icon: "vector-polygon" },
      { id: "rectangleLasso", icon: "vector-rectangle" },
      { id: "circleLasso", icon: "vector-circle-variant" },
      { id: "ellipseLasso", icon: "vector-ellipse" },
    ],
  },
  {
    name: "build",
    icon: "wall",
    tools: [
      { id: "wall", icon: "wall" },
      { id: "door", icon: "door" },
      { id: "window", icon: "window-closed-variant" },
      { id: "opening", icon: "tunnel-outline" },
      { id: "room", icon: "floor-plan" },
      { id: "molding", icon: "pillar" },
      { id: "moldingPath", icon: "vector-line" },
      { id: "furniture", icon: "sofa-outline" },
    ],
  },
  createSingleToolGroup("extrude", "arrow-expand-up"),
  {
    name: "hole",
    icon: "circle-box-outline",
    tools: [
      { id: "polygonHole", icon: "pentagon-outline" },
      { id: "rectangleHole", icon: "checkbox-intermediate" },
      { id: "circleHole", icon: "circle-box-outline" },
      { id: "ellipseHole", icon: "ellipse-outline" },
      { id: "contourHole", icon: "gesture-tap" },
    ],
  },
  {
    name: "dimension",
    icon: "ruler",
    tools: [
      { id: "alignedDimension", icon: "ruler" },
      { id: "horizontalDimension", icon: "arrow-expand-horizontal" },
      { id: "verticalDimension", icon: "arrow-expand-vertical" },
      { id: "label", icon: "format-text" },
    ],
  },
  createSingleToolGroup("fill", "format-color-fill"),
  createSingleToolGroup("move", "cursor-move"),
  createSingleToolGroup("rotate", "rotate-right"),
  createSingleToolGroup("scale", "resize"),
];
