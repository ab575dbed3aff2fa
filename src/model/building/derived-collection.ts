import RBush from "rbush";

import type { Bounds } from "@/geometry/types";

import { diffByIdentity } from "../identity-cache";

interface Entry<Source, Value> extends Bounds {
  source: Source;
  readonly value: Value;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Compares plain objects and arrays by their content. */
function areValuesEqual(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => areValuesEqual(item, b[index]));
  }
  if (!isObject(a) || !isObject(b)) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length && keys.every((key) => areValuesEqual(a[key], b[key]))
  );
}

/**
 * Holds one derived value per source in a spatial index. An update derives only the values whose
 * source or surroundings changed, and a value that comes out equal keeps its identity.
 */
export class DerivedCollection<Source extends { readonly id: string }, Value> {
  private sources: readonly Source[] = [];
  /** Null from a change until `values` is read. */
  private sortedValues: readonly Value[] | null = null;
  private readonly entriesById = new Map<string, Entry<Source, Value>>();
  private readonly tree = new RBush<Entry<Source, Value>>();

  /** `getValueBounds` holds everything that a value depends on, and all that it affects. */
  constructor(private readonly getValueBounds: (value: Value) => Bounds) {}

  /** In the order of the sources. The list keeps its identity until the collection changes. */
  get values(): readonly Value[] {
    return (this.sortedValues ??= this.listValues());
  }

  readonly search = (bounds: Bounds): Value[] =>
    this.tree.search(bounds).map((entry) => entry.value);

  getValue(id: string): Value | undefined {
    return this.entriesById.get(id)?.value;
  }

  getBounds(): Bounds {
    const { minX, minY, maxX, maxY }: Bounds = this.tree.toJSON();
    return { minX, minY, maxX, maxY };
  }

  /** Returns the old and new bounds of the values that changed. */
  update(
    sources: readonly Source[],
    changedSurroundings: readonly Bounds[],
    deriveValue: (source: Source) => Value,
  ): Bounds[] {
    if (sources === this.sources && changedSurroundings.length === 0) return [];
    const { removed, added } = diffByIdentity(this.sources, sources);
    const staleSources = new Map<string, Source>();
    for (const bounds of changedSurroundings) {
      for (const { source } of this.tree.search(bounds)) staleSources.set(source.id, source);
    }
    for (const source of removed) staleSources.delete(source.id);
    for (const source of added) staleSources.set(source.id, source);

    const oldEntries = removed.flatMap(({ id }) =>
      staleSources.has(id) ? [] : (this.entriesById.get(id) ?? []),
    );
    const newEntries: Entry<Source, Value>[] = [];
    for (const source of staleSources.values()) {
      const value = deriveValue(source);
      const entry = this.entriesById.get(source.id);
      if (entry && areValuesEqual(entry.value, value)) {
        entry.source = source;
        continue;
      }
      if (entry) oldEntries.push(entry);
      newEntries.push({ ...this.getValueBounds(value), source, value });
    }

    this.replaceEntries(oldEntries, newEntries);
    const changedBounds = oldEntries.concat(newEntries);
    if (sources !== this.sources || changedBounds.length > 0) this.sortedValues = null;
    this.sources = sources;
    return changedBounds;
  }

  private replaceEntries(oldEntries: Entry<Source, Value>[], newEntries: Entry<Source, Value>[]) {
    for (const entry of oldEntries) {
      this.tree.remove(entry);
      this.entriesById.delete(entry.source.id);
    }
    for (const entry of newEntries) this.entriesById.set(entry.source.id, entry);
    this.tree.load(newEntries);
  }

  private listValues(): Value[] {
    const values: Value[] = [];
    for (const { id } of this.sources) {
      const entry = this.entriesById.get(id);
      if (entry) values.push(entry.value);
    }
    return values;
  }
}
