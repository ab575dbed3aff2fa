export const BACKSPACE_KEY = "backspace";

/** Operators that cannot start a number, and so continue the old value instead of replacing it. */
const CONTINUING_OPERATORS = ["+", "÷", "×"];

/** Returns the entry after `key`. `isSelected` means that `text` is the untouched old value. */
export function applyKey(text: string, key: string, isSelected: boolean): string {
  const keptText = isSelected && !CONTINUING_OPERATORS.includes(key) ? "" : text;
  if (key === BACKSPACE_KEY) return keptText.replace(/ ?([a-z]+|\S) ?$/i, "");
  const continuesNumber = /[\d.,]/.test(key) && /([\d.,]|^−)$/.test(keptText);
  return keptText === "" || continuesNumber ? keptText + key : `${keptText} ${key}`;
}
