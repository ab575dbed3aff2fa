import { buildLayer, buildProject, buildStroke, LAYER_ID } from "@test/builders";

import { sortLayers } from "../layers";
import { addLayer, deleteLayer, moveLayer, updateLayer } from "./layer-edits";

const project = buildProject({
  layers: [buildLayer(), buildLayer({ id: "walls", name: "Walls", order: 1 })],
  strokes: [buildStroke({ layerId: "walls" })],
});

const getNames = ({ layers }) => sortLayers(layers).map((layer) => layer.name);

test("adds a layer on top", () => {
  expect(getNames(addLayer(project, { id: "doors", name: "Doors" }))).toEqual([
    "Doors",
    "Walls",
    "Layer 1",
  ]);
});

test("moves a layer to an index from the top", () => {
  expect(getNames(moveLayer(project, LAYER_ID, 0))).toEqual(["Layer 1", "Walls"]);
});

test("refuses a blank name", () => {
  expect(() => updateLayer(project, "walls", { name: "  " })).toThrow("name-empty");
});

test("deleting a layer can move its content", () => {
  expect(deleteLayer(project, "walls", LAYER_ID).strokes).toMatchObject([{ layerId: LAYER_ID }]);
});

test("deleting a layer can delete its content", () => {
  expect(deleteLayer(project, "walls", null).strokes).toEqual([]);
});

test("refuses to delete the last layer", () => {
  expect(() => deleteLayer(buildProject(), LAYER_ID, null)).toThrow("last-layer");
});
