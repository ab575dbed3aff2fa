import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";

import { applyKey } from "./keypad-text";
import { type NumberFormat, type NumberUnit, useNumberFormat } from "./use-number-format";

export interface NumberEntry {
  readonly format: NumberFormat;
  readonly text: string;
  /** False while `text` shows the unchanged value. */
  readonly isEdited: boolean;
  readonly errorMessage: string | null;
  setText(text: string): void;
  pressKey(key: string): void;
  /** Discards the typed text and the error. */
  resetText(): void;
  /**
   * Passes the entry's value to `onValue` and resets the text. When parsing or `onValue` throws an
   * `ExpectedError`, it keeps the text and returns the message that it shows.
   */
  submitValue(onValue: (value: number) => void): string | null;
}

/** The text of one number while the user types it over `value`. */
export function useNumberEntry(value: number | null, unit: NumberUnit): NumberEntry {
  const { t } = useTranslation();
  const format = useNumberFormat(unit);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const valueText = value === null ? "" : format.formatValue(value);
  const text = typedText ?? valueText;

  function updateText(update: Parameters<typeof setTypedText>[0]) {
    setTypedText(update);
    setErrorMessage(null);
  }

  function submitValue(onValue: (value: number) => void) {
    try {
      onValue(typedText === null && value !== null ? value : format.parseText(text));
      updateText(null);
      return null;
    } catch (error) {
      if (!(error instanceof ExpectedError)) throw error;
      const message = describeError(error, t);
      setErrorMessage(message);
      return message;
    }
  }

  return {
    format,
    text,
    isEdited: typedText !== null,
    errorMessage,
    setText: updateText,
    pressKey: (key) =>
      updateText((previousText) => applyKey(previousText ?? valueText, key, previousText === null)),
    resetText: () => updateText(null),
    submitValue,
  };
}
