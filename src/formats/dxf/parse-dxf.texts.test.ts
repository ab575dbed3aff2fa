import {
  buildDxfRecord,
  buildDxfSource,
  buildDxfText,
  parseDxfBytes,
  parseDxfEntities,
} from "@test/dxf-builder";

function parseMultilineText(source, values = {}) {
  return parseDxfEntities(buildDxfRecord("MTEXT", { 1: source, 40: 1, ...values })).texts[0];
}

describe("encodings", () => {
  test.each([
    ["AC1015", "ANSI_936", "\xBF\xCD\xCC\xFC", "客厅"],
    ["AC1015", "ANSI_936", "\\U+5BA2\\U+5385", "客厅"],
    ["AC1015", "ANSI_1252", "\\M+5BFCD\\M+5CCFC", "客厅"],
    ["AC1021", "ANSI_936", "\xE5\xAE\xA2\xE5\x8E\x85", "客厅"],
    ["AC1009", "dos932", "\x95\x5C", "表"],
    ["AC1018", "ANSI_1251", "\xC7\xE0\xEB", "Зал"],
    ["AC1009", "UNDEFINED", "K\xFCche", "Küche"],
  ])("decodes %s in %s: %j", (version, codePage, byteString, expected) => {
    const source = buildDxfSource({
      header: { $ACADVER: { 1: version }, $DWGCODEPAGE: { 3: codePage } },
      entities: [buildDxfText(byteString, { 8: byteString })],
    });

    const drawing = parseDxfBytes(Buffer.from(source, "latin1"));

    expect(drawing).toMatchObject({ texts: [{ text: expected }], layers: [{ name: expected }] });
  });
});

describe("TEXT", () => {
  test("decodes %% codes", () => {
    const drawing = parseDxfEntities(buildDxfText("%%u%%c50 %%P2 45%%d %%065 5%%%"));

    expect(drawing.texts[0].text).toBe("Ø50 ±2 45° A 5%");
  });

  test.each([
    ["left", {}, [1, 1], "left", "baseline"],
    ["top right", { 72: 2, 73: 3 }, [5, 1], "right", "top"],
    ["middle", { 72: 4 }, [5, 1], "center", "middle"],
    ["bottom left", { 73: 1 }, [5, 2], "left", "baseline"],
    ["fit", { 72: 5 }, [3, 1], "center", "baseline"],
  ])("anchors the justification %s", (_, values, position, horizontalAlign, verticalAlign) => {
    const drawing = parseDxfEntities(
      buildDxfText("Hall", { 10: [1, 1], 11: [5, 1], 40: 3, ...values }),
    );

    expect(drawing.texts).toMatchObject([{ position, horizontalAlign, verticalAlign }]);
  });

  test("leaves out a blank text", () => {
    expect(parseDxfEntities(buildDxfText("Hall"), buildDxfText("  ")).texts).toHaveLength(1);
  });
});

describe("MTEXT", () => {
  test.each([
    ["{\\fArial|b1|i0;\\C1;Living} \\Lroom\\l", "Living room"],
    ["\\pxqc;Bed\\Proom", "Bed\nroom"],
    ['\\A1;3{\\H0.7x;\\S1#2;}"', '3 1/2"'],
    ["12 m\\S2^ ;", "12 m2"],
    ["\\{a\\} C:\\\\Plans", "{a} C:\\Plans"],
    ["A^IB^JC", "A B\nC"],
  ])("reduces %j to %j", (source, expected) => {
    expect(parseMultilineText(source).text).toBe(expected);
  });

  test("joins chunks before decoding their escapes", () => {
    expect(parseMultilineText("FCche", { 3: "K\\U+00" }).text).toBe("Küche");
  });

  test("wraps between words at the reference width", () => {
    expect(parseMultilineText("MASTER BEDROOM 2", { 41: 9 }).text).toBe("MASTER\nBEDROOM 2");
  });

  test("wraps Chinese text between characters", () => {
    expect(parseMultilineText("\\U+5BA2\\U+5385\\U+5BA2", { 41: 2.5 }).text).toBe("客厅\n客");
  });

  test("applies a height code at the start of the text", () => {
    expect(parseMultilineText("{\\H2.5x;Hall}", { 40: 2 }).height).toBe(5);
  });

  test("aligns by the attachment point", () => {
    expect(parseMultilineText("Hall", { 71: 6 })).toMatchObject({
      horizontalAlign: "right",
      verticalAlign: "middle",
    });
  });

  test("rotates to the direction vector", () => {
    expect(parseMultilineText("Hall", { 11: [0, 2] }).rotation).toBe(90);
  });

  test("ignores the column data of an embedded object", () => {
    const entity = buildDxfRecord(
      "MTEXT",
      { 1: "Hall", 10: [7, 8], 40: 2, 101: "Embedded Object" },
      { 10: [1, 0], 40: 99 },
    );

    expect(parseDxfEntities(entity).texts).toMatchObject([{ position: [7, 8], height: 2 }]);
  });
});
