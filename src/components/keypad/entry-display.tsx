import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { FONT_FAMILIES } from "@/constants/typography";
import { NumberError } from "@/model/number-parsing";

import { useColors } from "../color-scheme";
import { FieldBox, FieldGroup, FieldInput } from "../field";
import type { NumberEntry } from "./use-number-entry";

/** Returns "= 3.45 m" for an entry with a unit or a sum, and otherwise the unit's symbol. */
function getResultText({ text, format }: NumberEntry): string {
  if (/^[-−]?[\d.,]*$/.test(text)) return format.symbol;
  try {
    return `= ${format.formatValueWithSymbol(format.parseText(text))}`;
  } catch (error) {
    if (error instanceof NumberError) return "";
    throw error;
  }
}

interface EntryDisplayProps {
  label: string;
  entry: NumberEntry;
  onSubmit: () => void;
  /** False when the keypad types into another display. */
  isActive?: boolean;
  onActivate?: () => void;
  /** Replaces the label inside the box. */
  prefix?: string;
  style?: StyleProp<ViewStyle>;
}

/** The text that a keypad types into. It is a real input, for hardware keyboards and paste. */
export function EntryDisplay({
  label,
  entry,
  onSubmit,
  isActive = true,
  onActivate,
  prefix = label,
  style,
}: EntryDisplayProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <FieldGroup error={entry.errorMessage} style={style}>
      <Pressable accessible={false} focusable={false} onPress={onActivate}>
        <FieldBox
          prefix={prefix}
          suffix={getResultText(entry)}
          isFocused={isActive}
          isInvalid={entry.errorMessage !== null}
        >
          <FieldInput
            aria-label={t("common.keypad.entry", { label })}
            value={entry.text}
            onChangeText={entry.setText}
            onFocus={onActivate}
            onSubmitEditing={onSubmit}
            showSoftInputOnFocus={false}
            autoCorrect={false}
            style={[styles.input, isActive && !entry.isEdited && { color: colors.linkForeground }]}
          />
        </FieldBox>
      </Pressable>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19 },
});
