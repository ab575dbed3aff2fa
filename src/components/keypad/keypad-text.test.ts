import { applyKey, BACKSPACE_KEY } from "./keypad-text";

const typeKeys = (keys) => keys.reduce((text, key) => applyKey(text, key, false), "");

test("spaces units and operators", () => {
  expect(typeKeys(["3", ".", "6", "−", "1", "2", "cm"])).toBe("3.6 − 12 cm");
});

test("a leading minus joins its number", () => {
  expect(typeKeys(["−", "2"])).toBe("−2");
});

test("backspace removes a whole unit", () => {
  expect(applyKey("12 cm", BACKSPACE_KEY, false)).toBe("12");
});

test("a digit replaces the old value", () => {
  expect(applyKey("2.8", "3", true)).toBe("3");
});

test("plus continues the old value", () => {
  expect(applyKey("2.8", "+", true)).toBe("2.8 +");
});
