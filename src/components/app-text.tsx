import { Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from "@/constants/typography";

import { useColors } from "./color-scheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isMuted?: boolean;
  color?: string;
}

export function AppText({ variant = "body", isMuted, color, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  const textColor = color ?? (isMuted ? colors.mutedForeground : colors.foreground);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: textColor }, style]}
      {...textProps}
    />
  );
}
