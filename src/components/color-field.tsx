import { useState } from "react";

import { ColorDot } from "./color-dot";
import { ColorSheet } from "./color-sheet";

interface ColorFieldProps {
  label: string;
  value: string;
  onChange: (color: string, gestureKey?: object) => void;
  /** The colour of the dot, where that differs from `value` on the canvas. */
  displayColor?: string;
  size?: number;
}

/** A colour dot that opens the colour sheet. */
export function ColorField({
  label,
  value,
  onChange,
  displayColor = value,
  size,
}: ColorFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ColorDot label={label} color={displayColor} size={size} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ColorSheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
