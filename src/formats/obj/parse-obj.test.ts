import { strToU8 } from "fflate";

import { buildUsdz, getAreaVectors, roundValues } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { isObjFile, parseObj } from "./parse-obj";

const VERTICES = "v 0 0 0\nv 2.5 0 0\nv 0 4 0\n";
const TRIANGLE = `${VERTICES}f 1 2 3\n`;
const Z_UP_POSITIONS = [0, 0, 0, 2.5, 0, 0, 0, 0, 4];

function parseText(text: string) {
  return runToCompletion(parseObj(strToU8(text), []));
}

describe("geometry", () => {
  test("turns Y up into Z up", () => {
    expect(roundValues(parseText(TRIANGLE).meshes[0].positions)).toEqual(Z_UP_POSITIONS);
  });

  test("keeps all faces of an object that also has line and point records", () => {
    const { meshes } = parseText(`${TRIANGLE}l 1 2\np 3\nf 3 2 1\n`);

    expect(getAreaVectors(meshes[0])).toEqual([
      [0, -5, 0],
      [0, 5, 0],
    ]);
  });

  test("makes one mesh per object and material", () => {
    const face = "f 1 2 3\n";
    const { meshes } = parseText(
      `${VERTICES}o Seat\nusemtl A\n${face}usemtl B\n${face}usemtl A\n${face}o Leg\n${face}`,
    );

    expect(meshes.map((mesh) => mesh.indices.length / 3)).toEqual([2, 1, 1]);
  });

  test("keeps faces before the first object apart from it", () => {
    expect(parseText(`${TRIANGLE}o Leg\nf 1 2 3\n`).meshes).toHaveLength(2);
  });

  test.each([
    ["1 2 3 4", -1],
    ["-4 -1 -2 -3", 1],
  ])("triangulates the concave face %s inside its outline", (corners, signedArea) => {
    const { meshes } = parseText(`v 0 0 0\nv 2 1 0\nv 4 0 0\nv 2 2 0\nf ${corners}\n`);

    expect(getAreaVectors(meshes[0])).toEqual([
      [0, signedArea, 0],
      [0, signedArea, 0],
    ]);
  });

  test("shares the vertices of faces that have the same normal", () => {
    const { meshes } = parseText(`${TRIANGLE}v 2.5 4 0\nf 3 2 4\n`);

    expect(Array.from(meshes[0].indices)).toEqual([0, 1, 2, 2, 1, 3]);
  });

  test("keeps a triangle whose corners all belong to earlier faces, after a quad", () => {
    const faces = "f 1//1 2//1 4//1 3//1\nf 1//1 2//1 3//1\nf 3//1 2//1 1//1\n";

    const { meshes } = parseText(`${VERTICES}v 2.5 2 0\nvn 0 0 1\n${faces}`);

    expect(getAreaVectors(meshes[0]).map((vector) => vector[1])).toEqual([-5, 5, -2.5, -5]);
  });

  test("gives each face its own normal at a shared corner whose normal is zero", () => {
    const { meshes } = parseText(`${VERTICES}vn 0 0 0\nf 1//1 2//1 3//1\nf 3//1 2//1 1//1\n`);

    expect(roundValues(meshes[0].normals.slice(6, 12))).toEqual([0, -1, 0, 0, 1, 0]);
  });

  test("replaces a zero normal with the normal of its face", () => {
    const { meshes } = parseText(`${VERTICES}vn 0 0 0\nf 1//1 2//1 3//1\n`);

    expect(roundValues(meshes[0].normals)).toEqual([0, -1, 0, 0, -1, 0, 0, -1, 0]);
  });

  test("keeps the millimetres of a model in map coordinates", () => {
    const { bounds } = parseText(
      "v 500000.001 0 -5400000\nv 500002.503 0 -5400000\nv 500000.001 4 -5400000.007\nf 1 2 3\n",
    );

    expect(roundValues(bounds.max)).toEqual([2.502, 0.007, 4]);
  });
});

describe("a large file", () => {
  const SQUARE_COUNT = 4000;

  /** A row of unit squares, whose faces come after all of the vertices. */
  function writeStrip(faceHeader = "") {
    const vertices = Array.from({ length: SQUARE_COUNT + 1 }, (_, x) => `v ${x} 0 0\nv ${x} 1 0\n`);
    const faces = Array.from({ length: SQUARE_COUNT }, (_, x) =>
      [`${faceHeader}f`, 2 * x + 1, 2 * x + 3, 2 * x + 4, 2 * x + 2].join(" "),
    );
    return vertices.join("") + faces.join("\n");
  }

  function countSquareHalves(mesh) {
    return getAreaVectors(mesh).filter((vector) => vector.join() === "0,-0.5,0").length;
  }

  test("becomes one mesh with all of its faces", () => {
    expect(parseText(writeStrip()).meshes.map(countSquareHalves)).toEqual([8000]);
  });

  test("shares the vertices of faces that come in a scattered order", () => {
    const lines = writeStrip().split("\n");
    const faces = lines.splice(-SQUARE_COUNT);
    const scatteredFaces = faces.map((_, index) => faces[(index * 2001) % SQUARE_COUNT]);

    const [mesh] = parseText([...lines, ...scatteredFaces].join("\n")).meshes;

    expect(countSquareHalves(mesh)).toBe(8000);
    expect(mesh.positions.length / 3).toBeLessThan(9000);
  });

  test("pauses, with progress that rises to 1", () => {
    const fractions = Array.from(parseObj(strToU8(writeStrip()), []));

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test("keeps 1,000 objects apart and joins the rest to the last", () => {
    const { meshes } = parseText(writeStrip("o Slat\n"));

    expect([meshes.length, countSquareHalves(meshes[999])]).toEqual([1000, 6002]);
  });

  test.each([5, 6, 7, 8])("reads a continued line that is cut after %d bytes", (length) => {
    const header = `${VERTICES}#`.padEnd(65_535 - length, "-");

    const { meshes } = parseText(`${header}\nf 1 2\\\r\n3\r\n`);

    expect(roundValues(meshes[0].positions)).toEqual(Z_UP_POSITIONS);
  });
});

describe("files as other programs write them", () => {
  test.each([
    ["CRLF line ends", TRIANGLE.replaceAll("\n", "\r\n")],
    ["CR line ends", TRIANGLE.replaceAll("\n", "\r")],
    ["a byte order mark", `\uFEFF${TRIANGLE}`],
    ["tabs", TRIANGLE.replaceAll(" ", "\t")],
    ["indentation", TRIANGLE.replace(/^/gm, "  ")],
    ["a line continuation", `${VERTICES}f 1 2\\\r\n3\n`],
    ["negative indices", `${VERTICES}f -3 -2 -1\n`],
    ["a trailing comment", `${VERTICES}f 1 2 3 # 1 face\n`],
    ["a comment that ends in a backslash", `# C:\\Models\\\n${TRIANGLE}`],
    ["decimal commas", TRIANGLE.replace(".", ",")],
    ["free-form curves", `${TRIANGLE}cstype bspline\ncurv 0 1 1 2\nparm u 0 0 1 1\nend\n`],
  ])("reads a file with %s like a clean one", (_description, text) => {
    expect(roundValues(parseText(text).meshes[0].positions)).toEqual(Z_UP_POSITIONS);
  });
});

describe("refusals", () => {
  test.each([
    ["text that is not OBJ", "Dear client,\n", "model-unreadable"],
    ["a file with no faces", `${VERTICES}l 1 2 3\n`, "model-empty"],
    ["a face with a missing vertex", `${VERTICES}f 1 2 9\n`, "model-invalid-coordinates"],
    ["a NaN coordinate", `${VERTICES}v nan 0 0\nf 1 2 4\n`, "model-invalid-coordinates"],
    ["an enormous coordinate", `${VERTICES}v 1e30 0 0\nf 1 2 4\n`, "model-invalid-coordinates"],
    ["250,001 faces", VERTICES + "f 1 2 3\n".repeat(250_001), "model-too-many-triangles"],
    [
      "one face of 10,002 corners",
      `${VERTICES}f${" 1 2 3".repeat(3334)}`,
      "model-face-too-detailed",
    ],
  ])("refuses %s", (_description, text, code) => {
    expect(() => parseText(text)).toThrow(code);
  });

  test("refuses a file over 50 MB", () => {
    expect(() => runToCompletion(parseObj(new Uint8Array(50 * 2 ** 20 + 1), []))).toThrow(
      "model-file-too-large",
    );
  });
});

describe("isObjFile", () => {
  test("accepts vertices after a comment", () => {
    expect(isObjFile(strToU8(`# Chair\n${TRIANGLE}`))).toBe(true);
  });

  test("rejects a zip archive that stores an OBJ file", () => {
    expect(isObjFile(buildUsdz({ "chair.obj": TRIANGLE }))).toBe(false);
  });
});
