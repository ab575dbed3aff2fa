import { readdirSync } from "node:fs";

import { buildProject } from "@test/builders";

import { MATERIAL_LIBRARY } from "./material-library";
import { DEFAULT_MATERIAL, getBundledTextureName, getMaterial, includeMaterial } from "./materials";
import { materialSchema } from "./schemas/presentation";

describe("the material library", () => {
  test("holds only materials that a project file accepts", () => {
    expect(materialSchema.array().parse(MATERIAL_LIBRARY)).toEqual(MATERIAL_LIBRARY);
  });

  test("uses exactly the bundled textures", () => {
    const usedNames = MATERIAL_LIBRARY.flatMap(({ texturePath }) =>
      texturePath ? [getBundledTextureName(texturePath)] : [],
    );
    const bundledNames = readdirSync("assets/textures").map((fileName) => `textures/${fileName}`);

    expect(new Set(usedNames)).toEqual(new Set(bundledNames));
  });
});

describe("getMaterial", () => {
  test("prefers the project's material to the library's", () => {
    const materials = [{ ...DEFAULT_MATERIAL, id: "oak", name: "Smoked oak" }];

    expect(getMaterial(materials, "oak").name).toBe("Smoked oak");
  });

  test("finds a library material that the project lacks", () => {
    expect(getMaterial([], "brick").texturePath).toBe("assets/library/brick.jpg");
  });

  test("returns untextured plaster for an unknown id", () => {
    expect(getMaterial([], "unknown")).toMatchObject({ id: "plaster", texturePath: null });
  });
});

test.each(["assets/brick.jpg", "assets/library/unknown.jpg"])("%s is not bundled", (path) => {
  expect(getBundledTextureName(path)).toBeNull();
});

describe("includeMaterial", () => {
  test("copies a library material into the project", () => {
    const project = includeMaterial(buildProject(), "walnut");

    expect(project.materials.map(({ id }) => id)).toEqual(["plaster", "walnut"]);
  });

  test.each(["plaster", "unknown"])("returns the same project for %s", (materialId) => {
    const project = buildProject();

    expect(includeMaterial(project, materialId)).toBe(project);
  });
});
