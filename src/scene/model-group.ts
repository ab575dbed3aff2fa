import { Group, type Mesh, type Plane, type Material as ThreeMaterial } from "three";
import { LineMaterial } from "three/examples/jsm/lines/LineMaterial.js";
import type { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";

import { resolvePaint } from "@/display-list/picture/palette";
import type { Palette } from "@/display-list/picture/types";
import { getElementMesh } from "@/meshes/element-mesh";
import type { LineSet, Surface, Underlay } from "@/meshes/types";
import { diffCollections, memoizeByIdentity } from "@/model/identity-cache";
import { getLayer } from "@/model/layers";
import { DEFAULT_MATERIAL, getMaterial } from "@/model/materials";
import type { ElementCollections, ResolvedElement } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";

import { createColorAttribute, createTriangleObject } from "./batch-geometry";
import { BatchSet } from "./batch-set";
import { getDecalLevels, hasDecal } from "./decal-levels";
import { getDecalDepthOffset } from "./depth-offsets";
import { createLineObject } from "./line-object";
import type { MaterialCache } from "./material-cache";
import type { SurfaceVariant } from "./surface-material";

/** An `edge` outlines a body, a `hatch` lies on a fill, and `drawing` is all other line work. */
export type LineRole = "edge" | "hatch" | "drawing";

interface LinePart extends LineSet {
  readonly role: LineRole;
  readonly layerId: string;
}

interface ModelStyle {
  readonly project: Pick<Project, "materials" | "layers">;
  readonly palette: Palette;
  /** Underlays show together with the `drawing` role. */
  readonly visibleLineRoles: readonly LineRole[];
  readonly clippingPlanes: Plane[];
  readonly hasCeilingShadows: boolean;
}

const EDGE_STYLE = { color: "#55555B", width: 0.6 };

/** Parts further apart than this many metres are not merged, so 32-bit positions stay exact. */
const CELL_SIZE = 2000;

function getCellKey(positions: Float64Array): string {
  return `${Math.round(positions[0] / CELL_SIZE)} ${Math.round(positions[1] / CELL_SIZE)}`;
}

let importedMaterialCount = 0;
const getImportedMaterialKey = memoizeByIdentity((_material: object) => importedMaterialCount++);

function getSurfaceVariant(surface: Surface): SurfaceVariant {
  if (surface.isOneSided) return "one-sided";
  return surface.isDecal ? "decal" : "solid";
}

function getSurfaceKey(surface: Surface): string {
  const { finish } = surface;
  const materialId = finish.kind === "material" ? finish.materialId : "";
  const importedKey = finish.kind === "imported" ? getImportedMaterialKey(finish.material) : "";
  return [
    getSurfaceVariant(surface),
    getCellKey(surface.positions),
    importedKey,
    materialId,
  ].join();
}

function getLineKey({ role, color, layerId, width, segments }: LinePart): string {
  return [role, color === "layer" ? layerId : color, width, getCellKey(segments)].join();
}

const getLineParts = memoizeByIdentity((element: ResolvedElement): LinePart[] => {
  const { surfaces, edges, lines } = getElementMesh(element);
  const { layerId } = element;
  const role = surfaces.length > 0 ? "hatch" : "drawing";
  const parts = lines.map((lineSet): LinePart => ({ ...lineSet, role, layerId }));
  parts.push({ ...EDGE_STYLE, segments: edges, role: "edge", layerId });
  return parts.filter((part) => part.segments.length > 0);
});

function createSurfaceObject(surfaces: readonly Surface[], decalLevel: number): Mesh {
  const object = createTriangleObject(surfaces);
  if (surfaces[0].finish.kind === "color")
    object.geometry.setAttribute("color", createColorAttribute(surfaces));
  object.receiveShadow = true;
  if (surfaces[0].isDecal) {
    // Decals of all levels share their materials, so each draw call sets its own offset.
    const depthOffset = getDecalDepthOffset(decalLevel);
    object.onBeforeRender = () => Object.assign(object.material, depthOffset);
    object.renderOrder = decalLevel;
  }
  return object;
}

/** A hatch is drawn after its own fill and writes no depth, so a fill of a higher level covers it. */
function createLinePartObject(parts: readonly LinePart[], decalLevel: number): LineSegments2 {
  const object = createLineObject(parts.map((part) => part.segments));
  if (parts[0].role === "hatch") object.renderOrder = decalLevel + 0.5;
  return object;
}

/** The project's elements as a few three.js objects. */
export class ModelGroup {
  readonly group = new Group();
  private collections: ElementCollections = [];
  private decalLevels: ReadonlyMap<ResolvedElement, number> = new Map();
  private readonly partLevels = new WeakMap<Surface | LinePart, number>();
  private readonly lineMaterials = new Map<string, LineMaterial>();

  private readonly surfaces = new BatchSet<Surface, Mesh>(this.group, {
    getKey: (surface) => `${getSurfaceKey(surface)},${this.getPartLevel(surface)}`,
    getVertexCount: (surface) => surface.positions.length / 3,
    createObject: (surfaces) => createSurfaceObject(surfaces, this.getPartLevel(surfaces[0])),
  });

  private readonly lines = new BatchSet<LinePart, LineSegments2>(this.group, {
    getKey: (part) => `${getLineKey(part)},${this.getPartLevel(part)}`,
    getVertexCount: (part) => part.segments.length / 3,
    createObject: (parts) => createLinePartObject(parts, this.getPartLevel(parts[0])),
  });

  private readonly underlays = new BatchSet<Underlay, Mesh>(this.group, {
    getKey: ({ storedPath, opacity }) => `${storedPath} ${opacity}`,
    getVertexCount: (underlay) => underlay.positions.length / 3,
    createObject: createTriangleObject,
  });

  constructor(private readonly materialCache: MaterialCache) {}

  update(collections: ElementCollections, style: ModelStyle): void {
    this.setCollections(collections);
    this.materialCache.setClippingPlanes(style.clippingPlanes);
    const usedMaterials = new Set<ThreeMaterial>();
    this.surfaces.updateObjects((object, surface) => {
      const material = this.getSurfaceMaterial(surface, style);
      object.material = material;
      const isShadowCaster = surface.isOneSided ? style.hasCeilingShadows : !surface.isDecal;
      object.castShadow = isShadowCaster && !material.transparent;
      usedMaterials.add(material);
    });
    this.underlays.updateObjects((object, { storedPath, opacity }) => {
      const id = `${storedPath} ${opacity}`;
      const material = {
        ...DEFAULT_MATERIAL,
        id,
        baseColor: "#FFFFFF",
        texturePath: storedPath,
        uvScale: 1,
        opacity,
      };
      object.material = this.materialCache.getProjectMaterial(material, "solid");
      object.visible = style.visibleLineRoles.includes("drawing");
      usedMaterials.add(object.material);
    });
    this.lines.updateObjects((object, part) => {
      object.material = this.getLineMaterial(part, style);
      object.material.clippingPlanes = style.clippingPlanes;
      object.visible = style.visibleLineRoles.includes(part.role);
      usedMaterials.add(object.material);
    });
    this.disposeUnusedMaterials(usedMaterials);
  }

  dispose(): void {
    this.setCollections([]);
    for (const batchSet of [this.surfaces, this.underlays, this.lines])
      batchSet.updateObjects(() => {});
    this.disposeUnusedMaterials(new Set());
  }

  private setCollections(collections: ElementCollections): void {
    const { removed, added } = diffCollections(this.collections, collections);
    this.collections = collections;
    for (const element of removed) this.changeParts(element, "removePart");
    if (removed.some(hasDecal) || added.some(hasDecal)) this.restackDecals();
    for (const element of added) this.addParts(element);
  }

  /** Moves each remaining decal whose level has changed to the batch of its new level. */
  private restackDecals(): void {
    const previousLevels = this.decalLevels;
    this.decalLevels = getDecalLevels(this.collections.flat());
    for (const [element, level] of this.decalLevels) {
      if ((previousLevels.get(element) ?? level) === level) continue;
      this.changeParts(element, "removePart");
      this.addParts(element);
    }
  }

  private getPartLevel(part: Surface | LinePart): number {
    return this.partLevels.get(part) ?? 0;
  }

  private addParts(element: ResolvedElement): void {
    const level = this.decalLevels.get(element);
    if (level !== undefined) {
      const parts = [...getElementMesh(element).surfaces, ...getLineParts(element)];
      for (const part of parts) this.partLevels.set(part, level);
    }
    this.changeParts(element, "addPart");
  }

  private changeParts(element: ResolvedElement, method: "addPart" | "removePart"): void {
    const { surfaces, underlay } = getElementMesh(element);
    for (const surface of surfaces) if (surface.indices.length > 0) this.surfaces[method](surface);
    for (const part of getLineParts(element)) this.lines[method](part);
    if (underlay) this.underlays[method](underlay);
  }

  private getSurfaceMaterial(surface: Surface, { project }: ModelStyle): ThreeMaterial {
    const { finish } = surface;
    const variant = getSurfaceVariant(surface);
    switch (finish.kind) {
      case "material":
        return this.materialCache.getProjectMaterial(
          getMaterial(project.materials, finish.materialId),
          variant,
        );
      case "imported":
        return this.materialCache.getImportedMaterial(finish.material);
      case "color":
        return this.materialCache.getColorMaterial(variant);
    }
  }

  private getLineMaterial(part: LinePart, { project, palette }: ModelStyle): LineMaterial {
    const layerColor = getLayer(project, part.layerId).color;
    const color =
      part.role === "drawing" ? resolvePaint(part.color, layerColor, palette) : part.color;
    const depthWrite = part.role !== "hatch";
    const key = `${color} ${part.width} ${depthWrite}`;
    const material =
      this.lineMaterials.get(key) ?? new LineMaterial({ color, linewidth: part.width, depthWrite });
    this.lineMaterials.set(key, material);
    return material;
  }

  private disposeUnusedMaterials(usedMaterials: ReadonlySet<ThreeMaterial>): void {
    this.materialCache.disposeUnused(usedMaterials);
    for (const [key, material] of this.lineMaterials) {
      if (usedMaterials.has(material)) continue;
      material.dispose();
      this.lineMaterials.delete(key);
    }
  }
}
