import { SliderField } from "@/components/slider-field";

/** Angles are in degrees. */
interface AngleSliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number, gestureKey: object) => void;
}

export function AngleSlider({ value, ...sliderProps }: AngleSliderProps) {
  const degrees = Math.round(value);
  return <SliderField {...sliderProps} value={degrees} valueText={`${degrees}°`} step={1} />;
}
