import { Path } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import type { ScreenPoint } from "@/geometry/types";
import type { SnapKind } from "@/tools/snapping/types";

import { getTranslation } from "./draft-shape-node";

/** The symbols that CAD programs use: a square for an end, a triangle for a middle, and so on. */
const MARKER_PATHS: Record<SnapKind | "free", string> = {
  endpoint: "M-6 -6H6V6H-6Z",
  midpoint: "M0 -8L7.5 5H-7.5Z",
  "wireframe-point": "M0 -8L8 0L0 8L-8 0Z",
  intersection: "M-6.5 -6.5L6.5 6.5M6.5 -6.5L-6.5 6.5",
  "wireframe-line": "M-7 5L-1 -5M1 5L7 -5",
  alignment: "M-5.5 0A5.5 5.5 0 1 0 5.5 0A5.5 5.5 0 1 0 -5.5 0Z",
  edge: "M-6 -6H6L-6 6H6Z",
  grid: "M-7 0H7M0 -7V7",
  free: "M-8 0H-4M4 0H8M0 -8V-4M0 4V8",
};

export function SnapMarker({ kind, position }: { kind: SnapKind | null; position: ScreenPoint }) {
  const colors = useColors();
  return (
    <Path
      d={MARKER_PATHS[kind ?? "free"]}
      transform={getTranslation(position)}
      fill={colors.canvasBackground}
      stroke={kind ? colors.snapIndicator : colors.foreground}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
