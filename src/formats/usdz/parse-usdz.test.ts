import { readFileSync } from "node:fs";

import { strToU8, zipSync } from "fflate";

import { buildUsdz, getAreaVectors, PNG_BYTES, roundValues } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { isUsdzFile, parseUsdz } from "./parse-usdz";

const TEXTURED_MESH = `
  ${writeMesh("Seat", "rel material:binding = </Oak>\ntexCoord2f[] primvars:st = [(0, 0), (1, 0), (0, 1)]")}
  def Material "Oak" {
    def Shader "Surface" {
      uniform token info:id = "UsdPreviewSurface"
      color3f inputs:diffuseColor.connect = </Oak/Image.outputs:rgb>
    }
    def Shader "Image" {
      uniform token info:id = "UsdUVTexture"
      asset inputs:file = @./maps/oak.png@
      float2 inputs:st.connect = </Oak/Tiling.outputs:result>
    }
    def Shader "Tiling" {
      uniform token info:id = "UsdTransform2d"
      float2 inputs:scale = (2, 3)
      float inputs:rotation = 90
    }
  }`;

function writeLayer(prims: string, metadata = "metersPerUnit = 1") {
  return `#usda 1.0\n(\n${metadata}\n)\n${prims}\n`;
}

function writePrim(heading: string, body: string, metadata = "") {
  return `${heading} (\n${metadata}\n)\n{\n${body}\n}\n`;
}

/** A right triangle in the XY plane, 2 wide and 3 high. */
function writeMesh(name: string, attributes = "") {
  return writePrim(
    `def Mesh "${name}"`,
    `int[] faceVertexCounts = [3]
     int[] faceVertexIndices = [0, 1, 2]
     point3f[] points = [(0, 0, 0), (2, 0, 0), (0, 3, 0)]
     ${attributes}`,
  );
}

function writeTransform(operation: string, value: string) {
  return `double3 xformOp:${operation} = ${value}
    uniform token[] xformOpOrder = ["xformOp:${operation}"]`;
}

function parseLayer(prims: string, metadata?: string, entries = {}) {
  return runToCompletion(
    parseUsdz(buildUsdz({ "root.usda": writeLayer(prims, metadata), ...entries })),
  );
}

describe("geometry", () => {
  test.each([
    ["metres, Y up", "metersPerUnit = 1", [2, 0, 3]],
    ["metres, Z up", 'metersPerUnit = 1\nupAxis = "Z"', [2, 3, 0]],
    ["no unit, which means centimetres", "", [0.02, 0, 0.03]],
  ])("converts a stage in %s", (_description, metadata, size) => {
    expect(roundValues(parseLayer(writeMesh("Seat"), metadata).bounds.max)).toEqual(size);
  });

  test("keeps the front face of a mirrored mesh", () => {
    const { meshes } = parseLayer(writeMesh("Seat", writeTransform("scale", "(-1, 1, 1)")));

    expect(getAreaVectors(meshes[0])).toEqual([[0, -3, 0]]);
  });

  test("winds a left-handed mesh counter-clockwise", () => {
    const { meshes } = parseLayer(writeMesh("Seat", 'uniform token orientation = "leftHanded"'));

    expect(getAreaVectors(meshes[0])).toEqual([[0, 3, 0]]);
  });

  test("applies a transform operation that has a suffix", () => {
    const model = parseLayer(writeMesh("Seat", writeTransform("translate:world", "(5, 0, 0)")));

    expect(roundValues(model.bounds.min)).toEqual([5, 0, 0]);
  });

  test("reads a cube primitive", () => {
    const { meshes } = parseLayer(writePrim('def Cube "Box"', "double size = 1"));

    expect(meshes[0].indices).toHaveLength(36);
  });

  test.each(['token visibility = "invisible"', 'uniform token purpose = "guide"'])(
    "leaves out a mesh with %s",
    (attribute) => {
      expect(parseLayer(writeMesh("Seat") + writeMesh("Rig", attribute)).meshes).toHaveLength(1);
    },
  );
});

describe("a large mesh", () => {
  const SQUARE_COUNT = 6000;

  function writeList(length, writeItem) {
    return `[${Array.from({ length }, (_, index) => writeItem(index)).join(", ")}]`;
  }

  /** A row of squares that folds up and down, so its smooth normals are vertical between its ends. */
  function writeZigzag(attributes = "") {
    return writePrim(
      'def Mesh "Roof"',
      `int[] faceVertexCounts = ${writeList(SQUARE_COUNT, () => 4)}
       int[] faceVertexIndices = ${writeList(SQUARE_COUNT, (x) => [0, 2, 3, 1].map((index) => 2 * x + index))}
       point3f[] points = ${writeList(SQUARE_COUNT + 1, (x) => `(${x}, 0, ${x % 2}), (${x}, 1, ${x % 2})`)}
       ${attributes}`,
    );
  }

  function writeMaterial(name, color) {
    const inputs = `uniform token info:id = "UsdPreviewSurface"\ncolor3f inputs:diffuseColor = ${color}`;
    return writePrim(`def Material "${name}"`, writePrim('def Shader "Surface"', inputs));
  }

  const Z_UP = 'metersPerUnit = 1\nupAxis = "Z"';

  test("stays one mesh with all of its faces", () => {
    const { meshes, bounds } = parseLayer(writeZigzag(), Z_UP);

    expect(meshes.map((mesh) => mesh.indices.length / 3)).toEqual([12_000]);
    expect(roundValues(bounds.max)).toEqual([6000, 1, 1]);
  });

  test("pauses, with progress that rises to 1", () => {
    const fractions = roundValues([
      ...parseUsdz(buildUsdz({ "a.usda": writeLayer(writeZigzag()) })),
    ]);

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test("is smoothed without seams", () => {
    const { normals } = parseLayer(writeZigzag(), Z_UP).meshes[0];

    const tiltedNormals = normals.filter((value, index) => index % 3 === 2 && value < 0.99);
    expect(tiltedNormals).toHaveLength(4);
  });

  test("keeps the normal of each corner", () => {
    const list = writeList(4 * SQUARE_COUNT, (corner) =>
      corner < 20_000 ? "(0, 0, 1)" : "(0, 1, 0)",
    );

    const { normals } = parseLayer(writeZigzag(`normal3f[] normals = ${list}`), Z_UP).meshes[0];

    expect(roundValues([...normals.slice(0, 3), ...normals.slice(-3)])).toEqual([0, 0, 1, 0, 1, 0]);
  });

  test("gives a subset its own material, and the other faces that of the mesh", () => {
    const subset = writePrim(
      'def GeomSubset "Tile"',
      "int[] indices = [5000]\nrel material:binding = </Red>",
    );
    const materials = writeMaterial("Red", "(1, 0, 0)") + writeMaterial("Blue", "(0, 0, 1)");

    const { meshes } = parseLayer(
      writeZigzag(`rel material:binding = </Blue>\n${subset}`) + materials,
    );

    expect(meshes.map((mesh) => [mesh.material.baseColor, mesh.positions[0]])).toEqual([
      ["#0000FF", 0],
      ["#FF0000", 5000],
    ]);
  });

  test("is read from a compressed archive", () => {
    const bytes = zipSync({ "root.usda": strToU8(writeLayer(writeZigzag())) });

    expect(runToCompletion(parseUsdz(bytes)).meshes[0].indices).toHaveLength(36_000);
  });
});

describe("composition", () => {
  test.each(["usda", "usdc"])("places and colours each instance in a %s layer", (extension) => {
    const layer = readFileSync(`test/fixtures/instances.${extension}`);

    const { meshes } = runToCompletion(parseUsdz(buildUsdz({ [`root.${extension}`]: layer })));

    expect(meshes.map((mesh) => [mesh.positions[0], mesh.material.baseColor])).toEqual([
      [5, "#FF0000"],
      [10, "#FF0000"],
    ]);
  });

  test.each(["references", "payload"])("combines transforms across %s to a file", (arc) => {
    const seat = writeMesh("Seat", writeTransform("translate", "(1, 0, 0)"));
    const chair = writeLayer(writePrim('def Xform "Chair"', seat), 'defaultPrim = "Chair"');
    const instance = writePrim(
      'def "Instance"',
      writeTransform("translate", "(5, 0, 0)"),
      `prepend ${arc} = @./parts/chair.usda@`,
    );

    const { bounds } = parseLayer(instance, undefined, { "parts/chair.usda": chair });

    expect(roundValues(bounds.min)).toEqual([6, 0, 0]);
  });

  test("includes sublayers", () => {
    const entries = { "legs.usda": writeLayer(writeMesh("Leg")) };

    expect(parseLayer(writeMesh("Seat"), "subLayers = [@legs.usda@]", entries).meshes).toHaveLength(
      2,
    );
  });

  test("includes only the selected variant", () => {
    const variants = `"one" {\n${writeMesh("A")}}\n"two" (\nkind = "group"\n) {\n${writeMesh("B")}${writeMesh("C")}}`;
    const sofa = writePrim(
      'def Xform "Sofa"',
      `variantSet "seats" = {\n${variants}\n}`,
      'variants = {\nstring seats = "two"\n}',
    );

    expect(parseLayer(sofa).meshes).toHaveLength(2);
  });
});

describe("textures", () => {
  test("keeps the encoded image", () => {
    const { meshes } = parseLayer(TEXTURED_MESH, undefined, { "maps/oak.png": PNG_BYTES });

    expect(meshes[0].material.texture).toEqual({ bytes: PNG_BYTES, mimeType: "image/png" });
  });

  test("bakes the texture transform into the texture coordinates", () => {
    const { meshes } = parseLayer(TEXTURED_MESH, undefined, { "maps/oak.png": PNG_BYTES });

    expect(roundValues(meshes[0].uvs)).toEqual([0, 0, 0, 2, -3, 0]);
  });

  test("reads texture coordinates that have a plain type and any name", () => {
    const prims = TEXTURED_MESH.replace("texCoord2f[] primvars:st", "float2[] primvars:Texture_uv");

    const { meshes } = parseLayer(prims, undefined, { "maps/oak.png": PNG_BYTES });

    expect(roundValues(meshes[0].uvs)).toEqual([0, 0, 0, 2, -3, 0]);
  });

  test("reports an image that the archive lacks", () => {
    expect(parseLayer(TEXTURED_MESH).missingFileNames).toEqual(["oak.png"]);
  });
});

describe("refusals", () => {
  const usdzBytes = buildUsdz({ "root.usda": writeLayer(writeMesh("Seat")) });

  test.each([
    ["a stage with no meshes", writePrim('def Xform "Room"', ""), "model-empty"],
    ["a missing point", writeMesh("Seat").replace("1, 2]", "1, 9]"), "model-invalid-coordinates"],
    ["a reference to itself", writePrim('def "A"', "", "references = </A>"), "model-unreadable"],
    [
      "a face of 10,001 corners",
      writeMesh("Seat").replace("[3]", "[10001]"),
      "model-face-too-detailed",
    ],
    ["a point instancer", writePrim('def PointInstancer "Trees"', ""), "model-point-instancer"],
    ["a missing layer", writePrim('def "A"', "", "references = @b.usda@"), "model-layer-missing"],
  ])("refuses %s", (_description, prims, code) => {
    expect(() => parseLayer(prims)).toThrow(code);
  });

  test("refuses references that double thirty times", () => {
    const levels = Array.from({ length: 30 }, (_, level) => {
      const reference = `references = </Level${level + 1}>`;
      const children = writePrim('def "A"', "", reference) + writePrim('def "B"', "", reference);
      return writePrim(`def "Level${level}"`, children);
    });

    expect(() => parseLayer(levels.join(""))).toThrow("model-too-many-objects");
  });

  test("refuses an archive in which one byte of a layer has changed", () => {
    const bytes = Buffer.from(usdzBytes);
    bytes.write("7", bytes.indexOf("2, 0, 0"));

    expect(() => runToCompletion(parseUsdz(bytes))).toThrow("model-unreadable");
  });

  test("refuses a truncated archive", () => {
    expect(() => runToCompletion(parseUsdz(usdzBytes.slice(0, 100)))).toThrow("model-unreadable");
  });

  test("refuses an entry that unpacks to more than its stated size", () => {
    const bytes = Buffer.from(zipSync({ "root.usda": strToU8(writeLayer(writeMesh("Seat"))) }));
    bytes.writeUInt32LE(10, bytes.indexOf("PK\x01\x02") + 24);

    expect(() => runToCompletion(parseUsdz(bytes))).toThrow("model-unreadable");
  });

  test("refuses an archive that declares more than 150 MB of content", () => {
    const bytes = Buffer.from(usdzBytes);
    const unpackedSizeOffset = bytes.indexOf("PK\x01\x02") + 24;
    bytes.writeUInt32LE(150 * 2 ** 20 + 1, unpackedSizeOffset);

    expect(() => runToCompletion(parseUsdz(bytes))).toThrow("model-unpacked-too-large");
  });
});

test.each([
  ["Scan.USDC", true],
  ["project.json", false],
])("isUsdzFile for an archive that starts with %s is %s", (entryName, expected) => {
  expect(isUsdzFile(buildUsdz({ [entryName]: "" }))).toBe(expected);
});
