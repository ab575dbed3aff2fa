import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { toPlanePoint } from "@/geometry/plane";
import type { Plane, Point3 } from "@/geometry/types";
import { getElevationSide } from "@/model/elevation-planes";
import { formatNumber, formatReadoutLength } from "@/model/units";
import { getWorkingPlane, type ViewMode } from "@/store/view-store";

import { useFeedbackState, useLengthFormat, useViewState } from "../editor-context";

/** Returns the coordinates that vary in the view. An oblique elevation measures `U` along itself. */
function getCoordinates(point: Point3, viewMode: ViewMode, plane: Plane): Record<string, number> {
  const [X, Y, Z] = point;
  if (viewMode === "top") return { X, Y };
  if (viewMode === "perspective") return { X, Y, Z };
  const side = getElevationSide(plane);
  if (side === null) return { U: toPlanePoint(plane, point)[0], Z };
  return side === "front" || side === "back" ? { X, Z } : { Y, Z };
}

export function Readout() {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useLengthFormat();
  const readout = useFeedbackState((state) => state.readout);
  const viewMode = useViewState((state) => state.viewMode);
  const plane = useViewState(getWorkingPlane);
  if (!readout) return null;

  const { distance, angle, scale, point } = readout;
  const measurements = [
    distance !== undefined && `${formatReadoutLength(distance, format)} ${format.unit}`,
    angle !== undefined && `${formatNumber(angle, format.decimalSeparator, 1)}°`,
    scale !== undefined && `${formatNumber(scale, format.decimalSeparator, 2, 2)}×`,
  ].filter((text) => text !== false);
  const coordinates = Object.entries(point ? getCoordinates(point, viewMode, plane) : {}).map(
    ([axisName, value]) => `${axisName} ${formatReadoutLength(value, format)}`,
  );

  return (
    <View
      testID="readout"
      accessible
      accessibilityHint={t("editor.readout")}
      style={[styles.pill, { backgroundColor: colors.overlayBackground }]}
    >
      {[...measurements, ...coordinates].map((text, index) => {
        const isMain = index === 0 && measurements.length > 0;
        return (
          <AppText
            key={index}
            variant={isMain ? "label" : "caption"}
            color={isMain ? colors.overlayForeground : colors.overlayMutedForeground}
          >
            {text.replace("-", "−")}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 7.5,
    borderRadius: 16,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: 10,
  },
});
