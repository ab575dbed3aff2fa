import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COLORS } from "@/constants/colors";
import { PALETTE } from "@/constants/palette";

import { COLOR_DOT_SIZE, ColorDot } from "./color-dot";
import { CustomColorPicker } from "./custom-color-picker";
import { Icon } from "./icon";
import { Sheet } from "./sheet";

const COLUMN_COUNT = 7;
const SPECTRUM_GRADIENT = ["#F5B83D", "#E8564F", "#8E5BD9", "#2F8FE8"] as const;

interface ColorSheetProps {
  title: string;
  /** A `#RRGGBB` colour. */
  value: string;
  /** `gestureKey` is the same object for every change of one drag in the picker. */
  onChange: (hex: string, gestureKey?: object) => void;
  onClose: () => void;
}

/** The palette, with a picker behind its last dot. Edits apply at once. */
export function ColorSheet({ title, value, onChange, onClose }: ColorSheetProps) {
  const { t } = useTranslation();
  const selectedEntry = PALETTE.find(({ color }) => color === value.toUpperCase());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Sheet
      title={title}
      closeButton="done"
      backdrop="clear"
      isContentDraggable={false}
      onClose={onClose}
    >
      <View style={styles.grid}>
        {PALETTE.map((entry) => (
          <View key={entry.name} style={styles.cell}>
            <ColorDot
              label={t(`common.colors.${entry.name}`)}
              color={entry.color}
              isSelected={entry === selectedEntry}
              onPress={() => onChange(entry.color)}
            />
          </View>
        ))}
        <View style={styles.cell}>
          <ColorDot
            label={t("common.colors.custom")}
            color={value}
            isSelected={!selectedEntry}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          >
            <LinearGradient
              colors={SPECTRUM_GRADIENT}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.spectrum}
            />
            <Icon name="eyedropper-variant" size={18} color={COLORS.light.activeForeground} />
          </ColorDot>
        </View>
      </View>
      {isPickerOpen && <CustomColorPicker value={value} onChange={onChange} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -6,
  },
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, paddingVertical: 7, alignItems: "center" },
  spectrum: { position: "absolute", inset: 0, borderRadius: COLOR_DOT_SIZE / 2 },
});
