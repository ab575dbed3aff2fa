import { encodeLayerNames, encodeTextLines } from "./encode-strings";

describe("encodeLayerNames", () => {
  test("gives legal and distinct names", () => {
    const names = ["Layer 1", "Doors/Windows", "Doors,Windows", "x".repeat(40)];

    expect(encodeLayerNames(names)).toEqual([
      "Layer_1",
      "Doors_Windows",
      "Doors_Windows-2",
      "x".repeat(31),
    ]);
  });

  test("keeps names distinct that differ only in case", () => {
    expect(encodeLayerNames(["Walls", "WALLS"])).toEqual(["Walls", "WALLS-2"]);
  });

  test("keeps names distinct that differ only past the length limit", () => {
    const [, name] = encodeLayerNames(["x".repeat(40), "x".repeat(41)]);

    expect(name).toBe(`${"x".repeat(29)}-2`);
  });

  test("shortens a name in another script between two escapes", () => {
    expect(encodeLayerNames(["一层平面图"])).toEqual(["\\U+4E00\\U+5C42\\U+5E73\\U+9762"]);
  });

  test("replaces a line break", () => {
    expect(encodeLayerNames(["A\r\n0\nEOF"])).toEqual(["A_0_EOF"]);
  });

  test("renames the layer that CAD programs never print", () => {
    expect(encodeLayerNames(["Defpoints"])).toEqual(["Defpoints-2"]);
  });
});

describe("encodeTextLines", () => {
  test("splits at each kind of line break", () => {
    expect(encodeTextLines("a\r\nb\rc\u2028d")).toEqual(["a", "b", "c", "d"]);
  });

  test("replaces other control characters with spaces", () => {
    expect(encodeTextLines("a\tb\0c\x1ad")).toEqual(["a b c d"]);
  });

  test("continues a line of more than 255 characters on the next", () => {
    expect(encodeTextLines("x".repeat(300)).map((line) => line.length)).toEqual([255, 45]);
  });
});
