import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/constants/layout";

interface TouchableProps extends Omit<PressableProps, "style" | "disabled"> {
  /** The accessibility label. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that dims while pressed or disabled. */
export function Touchable({ label, isDisabled, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
