import { GroupWriter } from "./group-writer";

const getText = (writer) => Buffer.from(GroupWriter.joinGroups([writer])).toString();

test.each([
  [4000, "4000"],
  [-0.05, "-0.05"],
  [1.000002, "1.000002"],
  [0.9999999, "1"],
  [-1e-9, "0"],
])("writes the number %d as %s", (value, expectedText) => {
  expect(getText(new GroupWriter(1).addNumber(40, value))).toBe(` 40\r\n${expectedText}\r\n`);
});

test("rounds a length to a micrometre", () => {
  expect(getText(new GroupWriter(0.001).addLength(40, 1.23456789))).toBe(" 40\r\n1234.568\r\n");
});

test("keeps every group of a file that has several chunks", () => {
  const writer = new GroupWriter(1);

  for (let count = 0; count < 5000; count++) writer.beginRecord("VERTEX");

  expect(getText(writer)).toBe("  0\r\nVERTEX\r\n".repeat(5000));
});
