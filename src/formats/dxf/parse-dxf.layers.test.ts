import {
  buildDxfBlock,
  buildDxfInsert,
  buildDxfLayer,
  buildDxfLine,
  parseDxfContent,
  parseDxfEntities,
} from "@test/dxf-builder";

const layers = [
  buildDxfLayer("Red", { 62: 1 }),
  buildDxfLayer("Blue", { 62: 5 }),
  buildDxfLayer("Off", { 62: -3 }),
  buildDxfLayer("Frozen", { 62: 3, 70: 1 }),
];

function buildLine(values) {
  return buildDxfLine([0, 0], [1, 0], values);
}

/** The line is in a block when `insertValues` is given. */
function getLineStyle(lineValues, insertValues?) {
  const line = buildLine(lineValues);
  const drawing = parseDxfContent({
    layers,
    blocks: [buildDxfBlock("Part", [line])],
    entities: [insertValues ? buildDxfInsert("Part", insertValues) : line],
  });
  return {
    layerName: drawing.layers[drawing.pathLayerIndices[0]].name,
    color: drawing.colors[drawing.pathColorIndices[0]],
  };
}

test.each(["Off", "Frozen"])("lists the layer %s as hidden, and no empty layer", (name) => {
  const drawing = parseDxfContent({ layers, entities: [buildLine({ 8: name })] });

  expect(drawing.layers).toEqual([{ name, color: "#00FF00", visible: false }]);
});

test("matches layer names in any case", () => {
  expect(getLineStyle({ 8: "rED" })).toEqual({ layerName: "Red", color: "#FF0000" });
});

test("creates a layer that the table omits", () => {
  expect(getLineStyle({ 8: "Walls" })).toEqual({ layerName: "Walls", color: "#000000" });
});

test("keeps apart layer names that differ in one inner character", () => {
  const drawing = parseDxfEntities(buildLine({ 8: "A1-WALL" }), buildLine({ 8: "A2-WALL" }));

  expect(drawing.layers.map(({ name }) => name)).toEqual(["A1-WALL", "A2-WALL"]);
});

test.each([
  ["colour 7", { 62: 7 }, "#000000"],
  ["colour 30", { 62: 30 }, "#FF7F00"],
  ["colour 151", { 62: 151 }, "#7FBFFF"],
  ["a true colour", { 62: 1, 420: 0x123456 }, "#123456"],
  ["true white", { 420: 0xffffff }, "#000000"],
  ["BYBLOCK outside a block", { 62: 0 }, "#000000"],
])("reads %s", (_, values, expected) => {
  expect(getLineStyle({ 8: "Red", ...values }).color).toBe(expected);
});

test("gives a block's layer 0 the insert's layer and that layer's colour", () => {
  expect(getLineStyle({ 8: "0" }, { 8: "Red", 62: 3 })).toEqual({
    layerName: "Red",
    color: "#FF0000",
  });
});

test("keeps a block entity's own layer", () => {
  expect(getLineStyle({ 8: "Blue" }, { 8: "Off" })).toEqual({
    layerName: "Blue",
    color: "#0000FF",
  });
});

test("gives BYBLOCK the insert's colour", () => {
  expect(getLineStyle({ 8: "Blue", 62: 0 }, { 8: "Red" }).color).toBe("#FF0000");
});

test("puts a whole block on the insert's layer when that is frozen", () => {
  expect(getLineStyle({ 8: "Blue" }, { 8: "Frozen" }).layerName).toBe("Frozen");
});

test("maps the least used colour to the nearest when there are more than 32", () => {
  const blueLines = Array.from({ length: 32 }, (_, index) => buildLine({ 420: index * 8 }));

  const drawing = parseDxfEntities(buildLine({ 420: 0x000041 }), ...blueLines, ...blueLines);

  expect(drawing.colors).toHaveLength(32);
  expect(drawing.colors[drawing.pathColorIndices[0]]).toBe("#000040");
});
