import { ModelError } from "../model-error";
import { getBaseName } from "../model-resources";

/** Values of USD's SdfSpecType. */
export const SPEC_TYPES = { attribute: 1, prim: 6, relationship: 8 };

/** The fields of a spec that composition reads. */
export interface SpecFields {
  readonly typeName?: string;
  readonly specifier?: number;
  readonly active?: boolean;
  /** Text that holds `@asset@<path>` items, in which either part can be absent or empty. */
  readonly references?: readonly string[] | null;
  readonly payload?: string | readonly string[] | null;
  readonly variantSelection?: Readonly<Record<string, string>>;
  readonly subLayers?: readonly string[];
  readonly defaultPrim?: string;
  readonly metersPerUnit?: number;
  readonly default?: unknown;
  readonly timeSamples?: { readonly times: readonly number[]; readonly values: readonly unknown[] };
  readonly targetPaths?: readonly string[] | null;
  readonly connectionPaths?: readonly string[] | null;
}

export interface Spec {
  readonly specType: number;
  readonly fields: SpecFields;
}

/** A layer as three's text and binary parsers return it. */
export interface LayerData {
  readonly specsByPath: Record<string, Spec>;
}

export interface Layer extends LayerData {
  readonly fileName: string;
  /** Both are keyed by prim path, which is "" for the root. */
  readonly childNames: ReadonlyMap<string, readonly string[]>;
  readonly propertyNames: ReadonlyMap<string, readonly string[]>;
}

export type NumberArray = readonly number[] | Int32Array | Float32Array;

/** Returns the value of an array attribute. For an animated one, that at time 0 or the first. */
export function getAttributeValue(spec: Spec | undefined): NumberArray | undefined {
  const samples = spec?.fields.timeSamples;
  const value = spec?.fields.default ?? samples?.values[Math.max(0, samples.times.indexOf(0))];
  return value as NumberArray | undefined;
}

/** Returns the entry name for `assetPath` as written in `layer`. */
export function resolveAssetPath(layer: Layer, assetPath: string): string {
  const components = layer.fileName.split("/").slice(0, -1);
  for (const component of assetPath.split(/[/\\]/)) {
    if (component === "..") components.pop();
    else if (component !== ".") components.push(component);
  }
  return components.join("/");
}

function addName(namesByParent: Map<string, string[]>, path: string, separator: string): void {
  const parentPath = path.slice(0, path.lastIndexOf(separator));
  const names = namesByParent.get(parentPath) ?? [];
  names.push(path.slice(parentPath.length + 1));
  namesByParent.set(parentPath, names);
}

function indexLayer(fileName: string, { specsByPath }: LayerData): Layer {
  const childNames = new Map<string, string[]>();
  const propertyNames = new Map<string, string[]>();
  for (const path of Object.keys(specsByPath)) {
    const { specType } = specsByPath[path];
    if (specType === SPEC_TYPES.prim && path !== "/") addName(childNames, path, "/");
    if (specType === SPEC_TYPES.attribute || specType === SPEC_TYPES.relationship) {
      addName(propertyNames, path, ".");
    }
  }
  return { fileName, specsByPath, childNames, propertyNames };
}

/** Returns a function from an entry name to that layer and its sublayers, strongest first. */
export function createLayerStackReader(
  layers: ReadonlyMap<string, LayerData>,
): (fileName: string) => Layer[] {
  const layerStacks = new Map<string, Layer[]>();
  return function readLayerStack(fileName): Layer[] {
    const cachedStack = layerStacks.get(fileName);
    if (cachedStack) return cachedStack;
    const data = layers.get(fileName);
    if (!data) throw new ModelError("model-layer-missing", { fileName: getBaseName(fileName) });
    const layer = indexLayer(fileName, data);
    const sublayers = (layer.specsByPath["/"].fields.subLayers ?? []).flatMap((assetPath) =>
      readLayerStack(resolveAssetPath(layer, assetPath)),
    );
    const layerStack = [layer, ...new Set(sublayers)];
    layerStacks.set(fileName, layerStack);
    return layerStack;
  };
}
