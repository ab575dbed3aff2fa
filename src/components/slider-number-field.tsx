import { StyleSheet } from "react-native";

import { clampNumber } from "@/geometry/scalar";

import { AppText } from "./app-text";
import type { NumberUnit } from "./keypad/use-number-format";
import { NumberField } from "./number-field";
import { Row } from "./row";
import { SliderTrack } from "./slider-field";

interface SliderNumberFieldProps {
  label: string;
  value: number;
  unit: NumberUnit;
  /** The slider's range. A typed value can lie outside it. */
  minimum: number;
  maximum: number;
  step: number;
  /** A slider drag passes its `gestureKey`. It throws an `ExpectedError` to refuse a typed value. */
  onChange: (value: number, gestureKey?: object) => void;
}

/** A slider whose value can also be typed. */
export function SliderNumberField({ unit, value, ...sliderProps }: SliderNumberFieldProps) {
  const { label, minimum, maximum, onChange } = sliderProps;
  return (
    <Row>
      <AppText variant="label" isMuted style={styles.label}>
        {label}
      </AppText>
      <SliderTrack
        {...sliderProps}
        value={clampNumber(value, minimum, maximum)}
        style={styles.slider}
      />
      <Row style={styles.field}>
        <NumberField label={label} prefix="" value={value} unit={unit} onCommit={onChange} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: 100 },
  slider: { flex: 1 },
  field: { width: 88 },
});
