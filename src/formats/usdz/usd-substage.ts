import type { Stage, StagePrim } from "./flatten-stage";
import { type LayerData, type Spec, SPEC_TYPES } from "./usd-layers";

const GEOMETRY_TYPES = new Set(["Mesh", "Cube", "Sphere", "Cylinder", "Cone", "Capsule"]);

/** For a mesh that inherits no binding, USDLoader picks any material that it finds. */
const EMPTY_BINDING: Spec = { specType: SPEC_TYPES.relationship, fields: { targetPaths: ["/"] } };

export function isGeometryPrim({ fields }: StagePrim): boolean {
  return GEOMETRY_TYPES.has(fields.typeName ?? "");
}

/** Returns what USDLoader needs of `stage` to build `geometryPrim`, and no other geometry. */
export function extractSubstage(stage: Stage, geometryPrim: StagePrim): LayerData {
  const specsByPath: Record<string, Spec> = { "/": stage.rootSpec };

  function addPrim(prim: StagePrim | undefined): void {
    if (!prim || prim.path in specsByPath) return;
    const { path, fields, parent, properties } = prim;
    const typeName = prim !== geometryPrim && isGeometryPrim(prim) ? "Xform" : fields.typeName;
    specsByPath[path] = { specType: SPEC_TYPES.prim, fields: { ...fields, typeName } };
    if (!parent) specsByPath[`${path}.material:binding`] = EMPTY_BINDING;

    properties.forEach((spec, name) => {
      // A skinned mesh is read in its rest pose, without its skeleton.
      if (!name.includes("skel:")) specsByPath[`${path}.${name}`] = spec;
    });
    if (typeName === "Material" || typeName === "NodeGraph") prim.children.forEach(addPrim);
    properties.forEach(({ fields: { targetPaths, connectionPaths } }, name) => {
      const linkedPaths = name === "material:binding" ? targetPaths : connectionPaths;
      linkedPaths?.forEach((linkedPath) => addPrim(stage.prims.get(linkedPath.split(".")[0])));
    });
  }

  for (let prim: StagePrim | null = geometryPrim; prim; prim = prim.parent) addPrim(prim);
  geometryPrim.children.filter(({ fields }) => fields.typeName === "GeomSubset").forEach(addPrim);
  return { specsByPath };
}
