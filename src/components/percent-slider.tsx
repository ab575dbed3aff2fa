import { SliderField } from "./slider-field";

interface PercentSliderProps {
  label: string;
  /** 1 is shown as 100%. */
  value: number;
  minimum?: number;
  maximum?: number;
  onChange: (value: number, gestureKey: object) => void;
}

export function PercentSlider({
  label,
  value,
  minimum = 0,
  maximum = 1,
  onChange,
}: PercentSliderProps) {
  const percentage = Math.round(value * 100);
  return (
    <SliderField
      label={label}
      value={percentage}
      valueText={`${percentage}%`}
      minimum={minimum * 100}
      maximum={maximum * 100}
      step={1}
      onChange={(newPercentage, gestureKey) => onChange(newPercentage / 100, gestureKey)}
    />
  );
}
