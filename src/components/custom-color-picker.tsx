import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ColorPicker, { type ColorFormatsObject, HueSlider, Panel1 } from "reanimated-color-picker";

import { TILE_RADIUS } from "@/constants/layout";

const THUMB_SIZE = 28;

interface CustomColorPickerProps {
  value: string;
  onChange: (hex: string, gestureKey: object) => void;
}

/** A saturation and brightness panel over a hue slider. */
export function CustomColorPicker({ value, onChange }: CustomColorPickerProps) {
  const { t } = useTranslation();
  const gestureKey = useRef({});
  // `value` lags behind a drag, and passing it on would pull the thumbs back.
  const [dragStartValue, setDragStartValue] = useState<string | null>(null);

  function updateDrag({ hex }: ColorFormatsObject) {
    setDragStartValue((startValue) => startValue ?? value);
    onChange(hex.toUpperCase(), gestureKey.current);
  }

  function finishDrag({ hex }: ColorFormatsObject) {
    onChange(hex.toUpperCase(), gestureKey.current);
    gestureKey.current = {};
    setDragStartValue(null);
  }

  return (
    <ColorPicker
      value={dragStartValue ?? value}
      onChangeJS={updateDrag}
      onCompleteJS={finishDrag}
      thumbSize={THUMB_SIZE}
      sliderThickness={THUMB_SIZE}
      boundedThumb
      style={styles.picker}
    >
      <Panel1 accessibilityLabel={t("common.colors.shade")} style={styles.panel} />
      <HueSlider accessibilityLabel={t("common.colors.hue")} style={styles.hueSlider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 14, paddingBottom: 4 },
  panel: { height: 150, borderRadius: TILE_RADIUS },
  hueSlider: { borderRadius: THUMB_SIZE / 2 },
});
