import { useNumberFormat } from "@/components/keypad/use-number-format";
import { SliderNumberField } from "@/components/slider-number-field";
import { roundCoordinate } from "@/geometry/tolerances";
import { MAX_HEIGHT } from "@/model/limits";
import { OutOfRangeError } from "@/model/out-of-range-error";

import { useProjectUnit } from "../editor-context";

/** Lengths are in metres. */
interface LengthSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** The range of a typed length, which can be wider than the slider's. */
  limits?: readonly [minimum: number, maximum: number];
  onChange: (value: number, gestureKey?: object) => void;
}

const STEP = 0.05;

export function LengthSlider({
  limits = [-MAX_HEIGHT, MAX_HEIGHT],
  onChange,
  ...sliderProps
}: LengthSliderProps) {
  const unit = useProjectUnit();
  const { formatValueWithSymbol } = useNumberFormat(unit);
  const minimum = Math.min(limits[0], sliderProps.minimum);
  const maximum = Math.max(limits[1], sliderProps.maximum);

  function changeLength(length: number, gestureKey?: object) {
    const isTyped = gestureKey === undefined;
    if (isTyped && (length < minimum || length > maximum)) {
      throw new OutOfRangeError(formatValueWithSymbol(minimum), formatValueWithSymbol(maximum));
    }
    onChange(roundCoordinate(length), gestureKey);
  }

  return <SliderNumberField {...sliderProps} unit={unit} step={STEP} onChange={changeLength} />;
}
