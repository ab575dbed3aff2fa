import { ModelError } from "../model-error";
import { assertObjectCount, assertTriangleCount } from "../model-limits";
import type { PausableTask } from "../time-slices";
import {
  createLayerStackReader,
  getAttributeValue,
  type Layer,
  type LayerData,
  resolveAssetPath,
  type Spec,
  type SpecFields,
} from "./usd-layers";

const DEFAULT_METERS_PER_UNIT = 0.01;
/** Values of USD's SdfSpecifier. */
const SPECIFIERS = { def: 0, over: 1 };
const REFERENCE_ITEM = /(?=[@<])(?:@([^@]*)@)?(?:<([^>]*)>)?/g;

/** A prim with the opinions of all layers merged. */
export interface StagePrim {
  readonly path: string;
  readonly fields: SpecFields;
  readonly properties: ReadonlyMap<string, Spec>;
  readonly parent: StagePrim | null;
  readonly children: StagePrim[];
}

export interface Stage {
  /** Holds the unit and the up axis. */
  readonly rootSpec: Spec;
  /** By path. A prim comes before its children. */
  readonly prims: ReadonlyMap<string, StagePrim>;
}

/** A prim of one layer that contributes to a prim of the stage. */
interface Site {
  readonly layer: Layer;
  readonly path: string;
  /** The layers in which a reference with no asset path is looked up. */
  readonly layerStack: readonly Layer[];
  /** Converts a path as written in `layer` to its path on the stage. */
  readonly toStagePath: (path: string) => string;
}

function getFields({ layer, path }: Site): SpecFields {
  return layer.specsByPath[path].fields;
}

/** Returns the fields of a property with their prim and asset paths valid on the stage. */
function relocateFields(fields: SpecFields, { layer, toStagePath }: Site): SpecFields {
  const { targetPaths, connectionPaths, typeName, default: value } = fields;
  if (targetPaths) return { ...fields, targetPaths: targetPaths.map(toStagePath) };
  if (connectionPaths) return { ...fields, connectionPaths: connectionPaths.map(toStagePath) };
  if (typeName === "asset" && value) {
    return { ...fields, default: resolveAssetPath(layer, String(value)) };
  }
  return fields;
}

function mergeProperties(sites: readonly Site[]): Map<string, Spec> {
  const properties = new Map<string, Spec>();
  for (const site of sites) {
    for (const name of site.layer.propertyNames.get(site.path) ?? []) {
      const { specType, fields } = site.layer.specsByPath[`${site.path}.${name}`];
      const strongerFields = properties.get(name)?.fields;
      properties.set(name, {
        specType,
        fields: { ...relocateFields(fields, site), ...strongerFields },
      });
    }
  }
  return properties;
}

function mergeFields(opinions: readonly SpecFields[]): SpecFields {
  const fields = {
    ...opinions.reduce((merged, weaker) => ({ ...weaker, ...merged })),
    typeName: opinions.find(({ typeName }) => typeName)?.typeName,
    references: null,
    payload: null,
  };
  // USDLoader would draw each prototype once, in the wrong position.
  if (fields.typeName === "PointInstancer") throw new ModelError("model-point-instancer");
  return fields;
}

function isRendered(opinions: readonly SpecFields[], properties: Map<string, Spec>): boolean {
  const purpose = properties.get("purpose")?.fields.default;
  return (
    opinions.find(({ specifier }) => specifier !== SPECIFIERS.over)?.specifier === SPECIFIERS.def &&
    opinions.find(({ active }) => active !== undefined)?.active !== false &&
    properties.get("visibility")?.fields.default !== "invisible" &&
    purpose !== "guide" &&
    purpose !== "proxy"
  );
}

export function countTriangles({ properties }: StagePrim): number {
  const getLength = (name: string) => getAttributeValue(properties.get(name))?.length ?? 0;
  return Math.max(0, getLength("faceVertexIndices") - 2 * getLength("faceVertexCounts"));
}

/**
 * Resolves sublayers, variants, references and payloads into the prims that are rendered. By
 * itself, USDLoader drops or misplaces instanced parts. The first of `layers` is the root.
 */
export function* flattenStage(layers: ReadonlyMap<string, LayerData>): PausableTask<Stage> {
  const readLayerStack = createLayerStackReader(layers);
  const prims = new Map<string, StagePrim>();
  let siteCount = 0;
  let triangleCount = 0;

  function getReferencedSites(site: Site, stagePath: string): Site[] {
    const { references, payload } = getFields(site);
    const items = [...[references, payload].join().matchAll(REFERENCE_ITEM)];
    return items.flatMap(([, assetPath, primPath]) => {
      // A MaterialX document holds no geometry, and USDLoader does not read it.
      if (assetPath?.endsWith(".mtlx")) return [];
      const layerStack = assetPath
        ? readLayerStack(resolveAssetPath(site.layer, assetPath))
        : site.layerStack;
      const path = primPath || `/${layerStack[0].specsByPath["/"].fields.defaultPrim}`;
      const toStagePath = (target: string) =>
        target === path || target.startsWith(`${path}/`) || target.startsWith(`${path}.`)
          ? stagePath + target.slice(path.length)
          : site.toStagePath(target);
      return layerStack.map((layer) => ({ layer, path, layerStack, toStagePath }));
    });
  }

  /** Returns the `sites` that exist, each followed by those it brings in: strongest first. */
  function expandSites(
    sites: readonly Site[],
    stagePath: string,
    strongerSelection: SpecFields["variantSelection"],
  ): Site[] {
    const existingSites = sites.filter(({ layer, path }) => path in layer.specsByPath);
    siteCount += existingSites.length;
    assertObjectCount(siteCount);
    const selection = existingSites.reduce(
      (merged, site) => ({ ...getFields(site).variantSelection, ...merged }),
      { ...strongerSelection },
    );
    return existingSites.flatMap((site) => {
      const variantSites = Object.entries(selection).map(([setName, variantName]) => ({
        ...site,
        path: `${site.path}/{${setName}=${variantName}}`,
      }));
      const weakerSites = [...variantSites, ...getReferencedSites(site, stagePath)];
      return [site, ...expandSites(weakerSites, stagePath, selection)];
    });
  }

  function* addChildren(
    parentSites: readonly Site[],
    parent: StagePrim | null,
  ): PausableTask<void> {
    const names = parentSites.flatMap(({ layer, path }) => layer.childNames.get(path) ?? []);
    for (const name of new Set(names)) {
      const stagePath = `${parent?.path ?? ""}/${name}`;
      const childSites = parentSites.map((site) => ({ ...site, path: `${site.path}/${name}` }));
      const sites = expandSites(childSites, stagePath, {});
      const opinions = sites.map(getFields);
      const properties = mergeProperties(sites);
      if (!isRendered(opinions, properties)) continue;

      const fields = mergeFields(opinions);
      const prim = { path: stagePath, fields, properties, parent, children: [] };
      prims.set(stagePath, prim);
      parent?.children.push(prim);
      triangleCount += countTriangles(prim);
      assertTriangleCount(triangleCount);
      // The number of prims is unknown until the end.
      yield 0;
      yield* addChildren(sites, prim);
    }
  }

  const [rootFileName] = layers.keys();
  const layerStack = readLayerStack(rootFileName);
  const { specType, fields } = layerStack[0].specsByPath["/"];
  const rootSpec = { specType, fields: { metersPerUnit: DEFAULT_METERS_PER_UNIT, ...fields } };
  yield* addChildren(
    layerStack.map((layer) => ({ layer, path: "", layerStack, toStagePath: (path) => path })),
    null,
  );
  return { rootSpec, prims };
}
