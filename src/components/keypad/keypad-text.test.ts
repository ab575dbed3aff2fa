import { applyKey, BACKSPACE_KEY } from "./keypad-text";

test("replaces the untouched value with a digit", () => {
  expect(applyKey("2.8", "3", true)).toBe("3");
});

test("continues the untouched value with an operator", () => {
  expect(applyKey("2.8", "+", true)).toBe("2.8 +");
});

test("joins a digit to a leading minus sign", () => {
  expect(applyKey("−", "4", false)).toBe("−4");
});

test("deletes a whole unit with one backspace", () => {
  expect(applyKey("345 cm", BACKSPACE_KEY, false)).toBe("345");
});
