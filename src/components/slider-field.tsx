import Slider from "@react-native-community/slider";
import { useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Row, Spacer } from "./row";

const VALUE_DECIMAL_COUNT = 4;

interface SliderTrackProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** `gestureKey` is the same object for every change of one drag. */
  onChange: (value: number, gestureKey: object) => void;
  style?: StyleProp<ViewStyle>;
}

export function SliderTrack({
  label,
  value,
  minimum,
  maximum,
  step,
  onChange,
  style,
}: SliderTrackProps) {
  const colors = useColors();
  const gestureKey = useRef({});

  /** iOS reports 32-bit floats, such as 2.7999999523 for 2.8. */
  function changeValue(sliderValue: number) {
    onChange(Number(sliderValue.toFixed(VALUE_DECIMAL_COUNT)), gestureKey.current);
  }

  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={minimum}
      maximumValue={maximum}
      step={step}
      tapToSeek
      onValueChange={changeValue}
      onSlidingComplete={() => {
        gestureKey.current = {};
      }}
      minimumTrackTintColor={colors.selectionOutline}
      maximumTrackTintColor={colors.separator}
      thumbImage={require("../../assets/branding/slider-thumb.png")}
      thumbSize={24}
      style={[styles.track, style]}
    />
  );
}

/** A slider under its label and its formatted value. */
export function SliderField({
  valueText,
  ...trackProps
}: SliderTrackProps & { valueText: string }) {
  return (
    <View>
      <Row style={styles.header}>
        <AppText variant="label" isMuted>
          {trackProps.label}
        </AppText>
        <Spacer />
        <AppText variant="chip">{valueText}</AppText>
      </Row>
      <SliderTrack {...trackProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -8 },
  track: { height: MIN_TOUCH_SIZE },
});
