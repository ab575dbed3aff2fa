import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { create } from "zustand";

import { Chip, type ChipProps } from "./chip";
import { FieldBox, FieldGroup, FieldInput } from "./field";
import { commitOrDiscardEntry, KeypadSheet } from "./keypad/keypad-sheet";
import { useNumberEntry } from "./keypad/use-number-entry";
import type { NumberUnit } from "./keypad/use-number-format";

export interface NumberControlProps {
  label: string;
  /** In metres for a length. Null shows no value. */
  value: number | null;
  unit: NumberUnit;
  /** Throws an `ExpectedError` to refuse `value`: the keypad says why and stays open. */
  onCommit: (value: number) => void;
}

/** The id of the one control whose keypad is open. */
const useKeypadOwnerId = create<string | null>(() => null);

function useKeypad({ label, value, unit, onCommit }: NumberControlProps) {
  const id = useId();
  const entry = useNumberEntry(value, unit);
  const isOpen = useKeypadOwnerId((ownerId) => ownerId === id);

  const finishEntry = useEffectEvent(() => commitOrDiscardEntry(entry, onCommit));
  useEffect(() => {
    if (!isOpen) finishEntry();
  }, [isOpen]);

  function closeKeypad() {
    useKeypadOwnerId.setState(null, true);
    Keyboard.dismiss();
  }

  return {
    entry,
    isOpen,
    openKeypad: () => useKeypadOwnerId.setState(id, true),
    closeKeypad,
    keypadSheet: isOpen && (
      <KeypadSheet label={label} entry={entry} onCommit={onCommit} onClose={closeKeypad} />
    ),
  };
}

interface NumberFieldProps extends NumberControlProps {
  /** A short name inside the box, such as "X". It replaces the label above the box. */
  prefix?: string;
  /** For a narrow field whose group names the unit. */
  isUnitHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A text input that opens the app's keypad. It shares the width of the `Row` that holds it. */
export function NumberField({ prefix, isUnitHidden, style, ...controlProps }: NumberFieldProps) {
  const { label, onCommit } = controlProps;
  const { entry, isOpen, openKeypad, closeKeypad, keypadSheet } = useKeypad(controlProps);

  function submitText() {
    if (!entry.isEdited || entry.submitValue(onCommit) === null) closeKeypad();
  }

  return (
    <FieldGroup label={prefix === undefined ? label : undefined} style={[styles.field, style]}>
      <Pressable accessible={false} focusable={false} onPress={openKeypad}>
        <FieldBox
          prefix={prefix}
          suffix={entry.isEdited || isUnitHidden ? undefined : entry.format.symbol}
          isFocused={isOpen}
        >
          <FieldInput
            aria-label={label}
            value={entry.text}
            onFocus={openKeypad}
            onChangeText={(text) => {
              openKeypad();
              entry.setText(text);
            }}
            onSubmitEditing={submitText}
            showSoftInputOnFocus={false}
            selectTextOnFocus
            autoCorrect={false}
          />
        </FieldBox>
      </Pressable>
      {keypadSheet}
    </FieldGroup>
  );
}

type NumberChipProps = NumberControlProps & Pick<ChipProps, "icon" | "isFloating">;

/** A chip that shows a number and opens the keypad. */
export function NumberChip({ icon, isFloating, ...controlProps }: NumberChipProps) {
  const { label, value } = controlProps;
  const { entry, openKeypad, keypadSheet } = useKeypad(controlProps);
  return (
    <>
      <Chip
        label={label}
        value={value === null ? undefined : entry.format.formatValueWithSymbol(value)}
        icon={icon}
        isFloating={isFloating}
        onPress={openKeypad}
      />
      {keypadSheet}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: "stretch", justifyContent: "flex-end" },
});
