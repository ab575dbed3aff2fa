import { strToU8 } from "fflate";

import { GIF_BYTES, PNG_BYTES, roundValues } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { parseObj } from "./parse-obj";

const GEOMETRY = "v 0 0 0\nv 1 0 0\nv 0 1 0\nvt 0 0\nvt 1 0\nvt 0 1\nf 1/1 2/2 3/3\n";
const OAK_IMAGE = { fileName: "oak.png", bytes: PNG_BYTES };

function parseWithMaterial(statements: string, images = [OAK_IMAGE]) {
  const library = { fileName: "chair.mtl", bytes: strToU8(`newmtl Oak\n${statements}\n`) };
  return runToCompletion(
    parseObj(strToU8(`mtllib chair.mtl\nusemtl Oak\n${GEOMETRY}`), [library, ...images]),
  );
}

function readMaterial(statements: string, images = [OAK_IMAGE]) {
  return parseWithMaterial(statements, images).meshes[0].material;
}

test.each([
  ["d 1\nTr 1", 1],
  ["Tr 1", 1],
  ["d 0.25", 0.25],
  ["Tr 0.25", 0.75],
])("reads %j as an opacity of %d", (statements, opacity) => {
  expect(readMaterial(statements).opacity).toBe(opacity);
});

test.each([
  ["Kd 1 0.2 0", "#FF3300"],
  ["\tKd\t0.2", "#333333"],
  ["Kd 0.2 0.2 0.2\nmap_Kd oak.png", "#FFFFFF"],
  ["Kd 0 0 0\nmap_Kd absent.png", "#CCCCCC"],
])("reads %j as the colour %s", (statements, color) => {
  expect(readMaterial(statements).baseColor).toBe(color);
});

test.each([
  ["C:\\Users\\me\\Maps\\OAK.PNG", "oak.png"],
  ['"textures/light oak.png"', "Light Oak.png"],
  ["-bm 0.5 -clamp on -s 2 2 1 2 oak.png", "2 oak.png"],
  ["橡木.png", "橡木.png"],
  ["ch\u00EAne.png", "che\u0302ne.png"],
])("matches the map %s to the file %s", (statement, fileName) => {
  const { texture } = readMaterial(`map_Kd ${statement}`, [{ fileName, bytes: PNG_BYTES }]);

  expect(texture).toEqual({ bytes: PNG_BYTES, mimeType: "image/png" });
});

test("bakes the scale and offset of a map into the texture coordinates", () => {
  const { meshes } = parseWithMaterial("map_Kd -s 2 3 -o 0.5 oak.png");

  expect(roundValues(meshes[0].uvs)).toEqual([0.5, 0, 2.5, 0, 0.5, 3]);
});

test.each(["Material #25", "Küche 厨房"])("finds the material named %s", (name) => {
  const library = { fileName: "My Chair.MTL", bytes: strToU8(`\uFEFFnewmtl ${name}\r\nKd 1 0 0`) };

  const model = runToCompletion(
    parseObj(strToU8(`mtllib .\\my chair.mtl\nusemtl\t${name}\n${GEOMETRY}`), [library]),
  );

  expect(model.meshes[0].material.baseColor).toBe("#FF0000");
});

test("uses the only library picked although it was renamed", () => {
  const library = { fileName: "chair.mtl", bytes: strToU8("newmtl Oak\nKd 1 0 0") };

  const model = runToCompletion(
    parseObj(strToU8(`mtllib untitled.mtl\nusemtl Oak\n${GEOMETRY}`), [library]),
  );

  expect(model.meshes[0].material.baseColor).toBe("#FF0000");
});

test("chooses among several libraries by base name", () => {
  const libraries = [
    { fileName: "table.mtl", bytes: strToU8("newmtl Oak\nd 0.2") },
    { fileName: "CHAIR.mtl", bytes: strToU8("newmtl Oak\nd 0.7") },
  ];

  const model = runToCompletion(
    parseObj(strToU8(`mtllib ./chair.mtl\nusemtl Oak\n${GEOMETRY}`), libraries),
  );

  expect(model.meshes[0].material.opacity).toBe(0.7);
});

test("reports each missing library", () => {
  const model = runToCompletion(
    parseObj(strToU8(`mtllib wood.mtl soft fabrics.mtl\n${GEOMETRY}`), []),
  );

  expect(model.missingFileNames).toEqual(["wood.mtl", "soft fabrics.mtl"]);
});

test("reports a missing texture", () => {
  expect(parseWithMaterial("map_Kd maps/Walnut.jpg").missingFileNames).toEqual(["Walnut.jpg"]);
});

test("gives the reason for a texture that a phone cannot decode", () => {
  const model = parseWithMaterial("map_Kd oak.gif", [{ fileName: "oak.gif", bytes: GIF_BYTES }]);

  expect(model.textureErrors?.get("oak.gif")?.code).toBe("image-type-unsupported");
});
