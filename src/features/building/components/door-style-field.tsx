import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { Row } from "@/components/row";
import { useRunCommand } from "@/features/editor/editor-context";
import { DOOR_STYLES, type DoorStyle, getDoorSymbol } from "@/model/building/door-shapes";
import { DEFAULT_DOOR_WIDTHS } from "@/model/building/opening";

import { PictureTile } from "./picture-tile";

// In metres.
const PICTURE_WIDTH = 2.1;
const PICTURE_HEIGHT = 1.08;
const WALL_THICKNESS = 0.16;
const LINE_WIDTH = 0.028;

const POINTS_PER_METER = 38;

/** The plan symbol of a door between two pieces of wall. */
function DoorPicture({ doorStyle }: { doorStyle: DoorStyle }) {
  const { foreground } = useColors();
  const width = DEFAULT_DOOR_WIDTHS[doorStyle];
  const symbol = getDoorSymbol({
    doorStyle,
    width,
    wallThickness: WALL_THICKNESS,
    hingeSide: "left",
    swing: "front",
  });
  const path = symbol.map(({ points, closed }) => `M${points.join("L")}${closed ? "Z" : ""}`);
  const wallLength = (PICTURE_WIDTH - width) / 2;
  const top = WALL_THICKNESS + LINE_WIDTH - PICTURE_HEIGHT;
  return (
    <Svg
      width={PICTURE_WIDTH * POINTS_PER_METER}
      height={PICTURE_HEIGHT * POINTS_PER_METER}
      viewBox={`${-wallLength} ${top} ${PICTURE_WIDTH} ${PICTURE_HEIGHT}`}
    >
      {[-wallLength, width].map((x) => (
        <Rect key={x} x={x} width={wallLength} height={WALL_THICKNESS} fill={foreground} />
      ))}
      <Path d={path.join("")} fill="none" stroke={foreground} strokeWidth={LINE_WIDTH} />
    </Svg>
  );
}

interface DoorStyleFieldProps {
  /** Null for doors of different styles. */
  value: DoorStyle | null;
  onChange: (doorStyle: DoorStyle) => void;
}

export function DoorStyleField({ value, onChange }: DoorStyleFieldProps) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  return (
    <Row style={styles.tiles}>
      {DOOR_STYLES.map((doorStyle) => (
        <PictureTile
          key={doorStyle}
          label={t(`building.opening.doorStyles.${doorStyle}`)}
          isSelected={doorStyle === value}
          onPress={() => runCommand(() => onChange(doorStyle))}
          style={styles.tile}
        >
          <DoorPicture doorStyle={doorStyle} />
        </PictureTile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "flex-start" },
  tile: { flex: 1 },
});
