import type { ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { FIELD_HEIGHT, TILE_RADIUS } from "@/constants/layout";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/typography";

import { AppText } from "./app-text";
import { useColors, useColorScheme } from "./color-scheme";

interface FieldGroupProps {
  label?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above its children and an error below them. */
export function FieldGroup({ label, error, style, children }: FieldGroupProps) {
  const colors = useColors();
  return (
    <View style={[styles.group, style]}>
      {label !== undefined && (
        <AppText variant="label" isMuted numberOfLines={2}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color={colors.statusNegative}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  prefix?: string;
  suffix?: string;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outlined box of a field, with muted text before and after its value. */
export function FieldBox({ prefix, suffix, isFocused, isInvalid, style, children }: FieldBoxProps) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.selectionOutline : colors.separator;
  const borderColor = isInvalid ? colors.statusNegative : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.fieldBackground, borderColor }, style]}>
      {prefix ? <FieldAffix text={prefix} /> : null}
      {children}
      {suffix ? <FieldAffix text={suffix} /> : null}
    </View>
  );
}

function FieldAffix({ text }: { text: string }) {
  return (
    <AppText variant="caption" isMuted numberOfLines={1} style={styles.affix}>
      {text}
    </AppText>
  );
}

export function FieldInput({ style, ...inputProps }: TextInputProps) {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useColorScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedForeground}
      selectionColor={colors.selectionOutline}
      style={[TEXT_STYLES.field, styles.input, { color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  box: {
    height: FIELD_HEIGHT,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  affix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
