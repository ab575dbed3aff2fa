import { Circle, G, Path, Rect, Text } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { FONT_FAMILIES } from "@/constants/typography";
import { useLengthFormat } from "@/features/editor/editor-context";
import type { ScreenPoint } from "@/geometry/types";
import { getAngle } from "@/geometry/vector2";
import { getDistance3 } from "@/geometry/vector3";
import { estimateTextWidth } from "@/model/label";
import { formatDimensionWithUnit } from "@/model/units";
import type {
  ArrowShape,
  DraftShape,
  HandleShape,
  LengthShape,
  PathShape,
  Tone,
} from "@/tools/draft";
import { getLengthLabelCenter } from "@/tools/length-label";
import type { Viewport } from "@/tools/viewport/viewport";

import { getRingPathData } from "../screen-paths";

const AXIS_COLORS = { "x-axis": "#FF3B30", "y-axis": "#30C759", "z-axis": "#0A84FF" };
const LENGTH_FONT_SIZE = 12.5;

const ARROW_HEADS = { triangle: "M8 0L-8 7L-8 -7Z", square: "M-6 -6H6V6H-6Z" };

interface NodeProps<Shape> {
  shape: Shape;
  viewport: Viewport;
}

function useToneColor(tone: Tone = "selection"): string {
  const { selectionOutline, snapIndicator, statusNegative } = useColors();
  return {
    selection: selectionOutline,
    snap: snapIndicator,
    error: statusNegative,
    ...AXIS_COLORS,
  }[tone];
}

export function getTranslation({ x, y }: ScreenPoint): string {
  return `translate(${x} ${y})`;
}

function PathShapeNode({ shape, viewport }: NodeProps<PathShape>) {
  const color = useToneColor(shape.tone);
  return (
    <Path
      // On iOS, a path keeps its dashes when `strokeDasharray` is removed.
      key={shape.isDashed ? "dashed" : "solid"}
      d={shape.rings.map((ring) => getRingPathData(ring, shape.closed, viewport)).join("")}
      fill={shape.isFilled ? color : "none"}
      fillOpacity={0.14}
      fillRule="evenodd"
      stroke={color}
      strokeWidth={shape.isDashed ? 1.2 : 2.2}
      strokeDasharray={shape.isDashed ? [4, 4] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function HandleNode({ shape, viewport }: NodeProps<HandleShape>) {
  const color = useToneColor(shape.style === "pivot" ? (shape.tone ?? "snap") : shape.tone);
  const isSolid = shape.style === "active" || shape.style === "add";
  return (
    <G transform={getTranslation(viewport.toScreenPoint(shape.point))}>
      <Circle
        r={{ vertex: 5, active: 6.5, add: 10, pivot: 6 }[shape.style]}
        fill={isSolid ? color : "white"}
        stroke={isSolid ? "white" : color}
        strokeWidth={2}
      />
      {shape.style === "add" && (
        <Path d="M-4 0H4M0 -4V4" stroke="white" strokeWidth={2} strokeLinecap="round" />
      )}
      {shape.style === "pivot" && <Path d="M-11 0H11M0 -11V11" stroke={color} strokeWidth={1.4} />}
    </G>
  );
}

function ArrowNode({ shape, viewport }: NodeProps<ArrowShape>) {
  const color = useToneColor(shape.tone);
  const start = viewport.toScreenPoint(shape.start);
  const end = viewport.toScreenPoint(shape.end);
  const shaft = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  const rotation = getAngle([end.x - start.x, end.y - start.y]);
  return (
    <>
      <Path d={shaft} stroke="white" strokeOpacity={0.8} strokeWidth={5} strokeLinecap="round" />
      <Path
        d={ARROW_HEADS[shape.head]}
        transform={`${getTranslation(end)} rotate(${rotation})`}
        fill={color}
        stroke="white"
        strokeLinejoin="round"
      />
      <Path d={shaft} stroke={color} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

function LengthNode({ shape, viewport }: NodeProps<LengthShape>) {
  const { linkForeground, activeForeground } = useColors();
  const format = useLengthFormat();
  const center = getLengthLabelCenter(shape, viewport);
  if (!center) return null;
  const text = formatDimensionWithUnit(getDistance3(shape.start, shape.end), format);
  const width = estimateTextWidth(text, LENGTH_FONT_SIZE) + 16;
  return (
    <G transform={getTranslation(center)}>
      <Rect x={-width / 2} y={-12} width={width} height={24} rx={12} fill={linkForeground} />
      <Text
        y={4.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={LENGTH_FONT_SIZE}
        fill={activeForeground}
      >
        {text}
      </Text>
    </G>
  );
}

export function DraftShapeNode({ shape, viewport }: NodeProps<DraftShape>) {
  switch (shape.kind) {
    case "path":
      return <PathShapeNode shape={shape} viewport={viewport} />;
    case "handle":
      return <HandleNode shape={shape} viewport={viewport} />;
    case "arrow":
      return <ArrowNode shape={shape} viewport={viewport} />;
    case "length":
      return <LengthNode shape={shape} viewport={viewport} />;
  }
}
