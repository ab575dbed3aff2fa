import { useTranslation } from "react-i18next";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/components/color-scheme";

import { ArrowHead, Caption, CaptionPill, Finger, IllustrationCanvas } from "./illustration-parts";

const TYPED_LENGTH = "4 m";
/** Left, up, down and right, as on the keypad. */
const ARROW_KEY_ANGLES = [180, -90, 90, 0];
const NUMBER_KEYS = ["4", "5", "6", "m"];

export function MagnifierIllustration() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <Rect x={48} y={48} width={176} height={160} fill={colors.selectionBackground} />
      <G stroke={colors.foreground} strokeLinecap="butt" strokeLinejoin="miter">
        <Path d="M48 208V164M48 120V48H88M152 48H224V208" strokeWidth={9} />
        <Path d="M88 44.5h64M88 48h64M88 51.5h64M52 120H96A44 44 0 0 1 52 164" />
      </G>
      <G stroke={colors.selectionOutline} strokeWidth={2.5}>
        <Path d="M48 208H224" />
        <Circle cx={48} cy={208} r={6} fill={colors.canvasBackground} />
      </G>
      <Finger x={226} y={212} angle={-24} />

      <Circle cx={232} cy={112} r={58} fill={colors.foreground} opacity={0.08} />
      <Circle cx={232} cy={108} r={54} fill={colors.canvasBackground} />
      <Path d="M232 108H178A54 54 0 0 1 232 54Z" fill={colors.selectionBackground} />
      <Path d="M224 108V54.600H240V108Z" fill={colors.foreground} />
      <Path d="M180 108H232" stroke={colors.selectionOutline} strokeWidth={4} />
      <Path
        d="M222 98h20v20h-20Z"
        fill={colors.canvasBackground}
        stroke={colors.snapIndicator}
        strokeWidth={3.5}
      />
      <Circle cx={232} cy={108} r={54} stroke={colors.foreground} strokeWidth={2} />
      <CaptionPill
        x={232}
        y={160}
        width={88}
        text={t("editor.snapKinds.endpoint")}
        fill={colors.foreground}
        color={colors.canvasBackground}
      />
    </IllustrationCanvas>
  );
}

export function KeypadIllustration() {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <Rect x={64} y={44} width={192} height={84} fill={colors.selectionBackground} />
      <Path d="M64 128V44" stroke={colors.foreground} strokeWidth={9} />
      <G stroke={colors.selectionOutline} strokeWidth={2.5}>
        <Path d="M64 44H256" />
        <Path d="M256 58V128" strokeWidth={1.5} strokeDasharray="4 6" />
        <ArrowHead x={256} y={44} angle={0} />
        <Circle cx={64} cy={44} r={6} fill={colors.canvasBackground} />
      </G>
      <CaptionPill
        x={160}
        y={44}
        width={52}
        text={TYPED_LENGTH}
        fill={colors.linkForeground}
        color={colors.canvasBackground}
      />

      <Rect
        x={28}
        y={112}
        width={264}
        height={170}
        rx={26}
        fill={colors.foreground}
        opacity={0.06}
      />
      <G fill={colors.surfaceBackground} stroke={colors.tabBarBorder}>
        <Rect x={32} y={112} width={256} height={164} rx={22} />
        <Rect x={46} y={126} width={228} height={40} rx={10} stroke={colors.selectionOutline} />
      </G>
      <Caption x={160} y={146} text={TYPED_LENGTH} color={colors.foreground} fontSize={19} />
      {ARROW_KEY_ANGLES.map((angle, index) => (
        <G key={angle} transform={`translate(${71.5 + index * 59} 194)`}>
          <Rect x={-25.5} y={-20} width={51} height={40} rx={10} fill={colors.foreground} />
          <G transform={`rotate(${angle})`} stroke={colors.surfaceBackground} strokeWidth={2}>
            <Path d="M-8 0H8" />
            <ArrowHead x={8} y={0} angle={0} />
          </G>
          <Rect x={-25.5} y={28} width={51} height={40} rx={10} fill={colors.controlBackground} />
          <Caption x={0} y={48} text={NUMBER_KEYS[index]} color={colors.foreground} fontSize={17} />
        </G>
      ))}
      <Finger x={266} y={219} angle={-12} />
    </IllustrationCanvas>
  );
}

interface HistoryBadgeProps {
  x: number;
  label: string;
  isMirrored?: boolean;
}

function HistoryBadge({ x, label, isMirrored }: HistoryBadgeProps) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} 74)`}>
      <Rect x={-32} y={-32} width={64} height={64} rx={20} fill={colors.foreground} />
      <G
        transform={`scale(${isMirrored ? -1 : 1} 1)`}
        stroke={colors.canvasBackground}
        strokeWidth={3}
      >
        <Path d="M-13-6H4A9.5 9.5 0 0 1 4 13H-6" />
        <ArrowHead x={-13} y={-6} angle={180} />
      </G>
      <Caption x={0} y={52} text={label} color={colors.foreground} fontSize={15} />
    </G>
  );
}

export function UndoIllustration() {
  const { t } = useTranslation();
  return (
    <IllustrationCanvas>
      <HistoryBadge x={80} label={t("common.undo")} />
      <Finger x={58} y={202} angle={-4} />
      <Finger x={102} y={186} angle={3} />
      <HistoryBadge x={228} label={t("common.redo")} isMirrored />
      <Finger x={184} y={202} angle={-5} />
      <Finger x={272} y={198} angle={5} />
      <Finger x={228} y={184} angle={0} />
    </IllustrationCanvas>
  );
}
