import { G, Path, Rect } from "react-native-svg";

import { useColors } from "@/components/color-scheme";

import { ArrowHead, Finger, IllustrationCanvas } from "./illustration-parts";

export function PinchIllustration() {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <Rect x={32} y={32} width={256} height={224} fill={colors.selectionBackground} />
      <G fill={colors.canvasBackground} stroke={colors.mutedForeground}>
        <Rect x={40} y={52} width={70} height={56} rx={3} />
        <Rect x={45} y={57} width={14} height={20} rx={4} />
        <Rect x={45} y={83} width={14} height={20} rx={4} />
        <Path d="M66 52v56" />
        <Rect x={41} y={152} width={28} height={68} rx={5} />
        <Path d="M69 159H49v54H69M49 186H69" fill="none" />
      </G>
      <G stroke={colors.foreground} strokeLinecap="butt" strokeLinejoin="miter">
        <Path d="M72 32H32V256H288V208M288 168V32H256M192 32H128" strokeWidth={9} />
        <Path d="M32 128H120M152 128H160V32" strokeWidth={5} />
        <Path d="M72 28.5h56M72 32h56M72 35.5h56M192 28.5h64M192 32h64M192 35.5h64" />
        <Path d="M152 126V94A32 32 0 0 0 120 126M284 208H244A40 40 0 0 1 284 168" />
      </G>
      <G stroke={colors.selectionOutline} strokeWidth={3}>
        <Path d="M142 184 208 118" strokeDasharray="0.1 8" />
        <Path d="M234 92 260 66M116 210 90 236" />
        <ArrowHead x={260} y={66} angle={-45} />
        <ArrowHead x={90} y={236} angle={135} />
      </G>
      <Finger x={142} y={184} angle={-52} />
      <Finger x={208} y={118} angle={-18} />
    </IllustrationCanvas>
  );
}

export function OrbitIllustration() {
  const colors = useColors();
  return (
    <IllustrationCanvas>
      <G stroke={colors.selectionOutline} strokeWidth={3}>
        <Path d="M36 138A136 66 0 1 0 284 138" />
        <ArrowHead x={36} y={138} angle={-52} />
        <ArrowHead x={284} y={138} angle={-128} />
      </G>
      <G stroke={colors.foreground} strokeWidth={2}>
        <Path d="M160 98 256 146 160 194 64 146Z" fill={colors.selectionBackground} />
        <Path d="M64 66 160 18V98L64 146Z" fill={colors.surfaceBackground} />
        <Path
          d="M160 18 256 66V146L236 136V84L208 70V122L160 98Z"
          fill={colors.controlBackground}
        />
        <Path d="M88 72 136 48V78L88 102ZM112 60V90" fill={colors.selectionBackground} />
        <G strokeWidth={1.5} fill={colors.surfaceBackground}>
          <Path d="M126 136v20M152 149v20M194 128v20" />
          <Path d="M126 136v-4L168 111 194 124v4L152 149ZM126 132 152 145 194 124" />
        </G>
      </G>
      <Finger x={144} y={238} angle={-16} />
      <Finger x={188} y={226} angle={-12} />
    </IllustrationCanvas>
  );
}
