import { formatArea, formatDimensionLength, formatFieldLength, formatReadoutLength } from "./units";

const getFormat = (unit) => ({ unit, decimalSeparator: "." });

test.each([
  [2.8, "m", "2.8"],
  [3.84712, "m", "3.8471"],
  [3.847, "cm", "384.7"],
  [3, "mm", "3000"],
])("a field shows %d m in %s as %s", (meters, unit, expected) => {
  expect(formatFieldLength(meters, getFormat(unit))).toBe(expected);
});

test.each([
  [4, "m", "4.00"],
  [3.8472, "m", "3.847"],
  [4, "cm", "400"],
  [3.8472, "mm", "3847"],
])("a dimension shows %d m in %s as %s", (meters, unit, expected) => {
  expect(formatDimensionLength(meters, getFormat(unit))).toBe(expected);
});

test("the readout has two decimals in the project's unit", () => {
  expect(formatReadoutLength(1.5, getFormat("mm"))).toBe("1500.00");
});

test("a value that rounds to zero has no sign", () => {
  expect(formatReadoutLength(-0.001, getFormat("m"))).toBe("0.00");
});

test("an area uses the language's decimal separator", () => {
  expect(formatArea(6.339, ",")).toBe("6,34 m²");
});

test("a half rounds up", () => {
  expect(formatReadoutLength(4.215, getFormat("m"))).toBe("4.22");
});
