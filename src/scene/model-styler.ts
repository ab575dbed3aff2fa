import type { Mesh, Plane, Material as ThreeMaterial } from "three";
import { LineMaterial } from "three/examples/jsm/lines/LineMaterial.js";
import type { LineSegments2 } from "three/examples/jsm/lines/LineSegments2.js";

import { resolvePaint } from "@/display-list/picture/palette";
import type { Palette } from "@/display-list/picture/types";
import type { Surface, Underlay } from "@/meshes/types";
import { getLayer } from "@/model/layers";
import { DEFAULT_MATERIAL, getMaterial } from "@/model/materials";
import type { Project } from "@/model/schemas/project";

import type { MaterialCache } from "./material-cache";
import { getSurfaceVariant, getUnderlayKey, type LinePart, type LineRole } from "./model-parts";

export interface ModelStyle {
  readonly project: Pick<Project, "materials" | "layers">;
  readonly palette: Palette;
  /** Underlays show together with the `drawing` role. */
  readonly visibleLineRoles: readonly LineRole[];
  readonly clippingPlanes: Plane[];
  readonly hasCeilingShadows: boolean;
}

/** Sets the material, visibility and shadows of the model's objects. */
export class ModelStyler {
  private readonly lineMaterials = new Map<string, LineMaterial>();
  private readonly usedMaterials = new Set<ThreeMaterial>();

  constructor(private readonly materialCache: MaterialCache) {}

  styleSurface(object: Mesh, surface: Surface, style: ModelStyle): void {
    const material = this.getSurfaceMaterial(surface, style);
    const isShadowCaster = surface.isOneSided ? style.hasCeilingShadows : !surface.isDecal;
    object.material = material;
    object.receiveShadow = true;
    object.castShadow = isShadowCaster && !material.transparent;
    this.usedMaterials.add(material);
  }

  styleUnderlay(object: Mesh, underlay: Underlay, style: ModelStyle): void {
    const material = {
      ...DEFAULT_MATERIAL,
      id: getUnderlayKey(underlay),
      baseColor: "#FFFFFF",
      texturePath: underlay.storedPath,
      uvScale: 1,
      opacity: underlay.opacity,
    };
    object.material = this.materialCache.getProjectMaterial(material, "solid");
    object.visible = style.visibleLineRoles.includes("drawing");
    this.usedMaterials.add(object.material);
  }

  styleLines(object: LineSegments2, part: LinePart, style: ModelStyle): void {
    object.material = this.getLineMaterial(part, style);
    object.material.clippingPlanes = style.clippingPlanes;
    object.visible = style.visibleLineRoles.includes(part.role);
    this.usedMaterials.add(object.material);
  }

  /** Frees the materials that no object has been given since the previous call. */
  disposeUnusedMaterials(): void {
    this.materialCache.disposeUnused(this.usedMaterials);
    for (const [key, material] of this.lineMaterials) {
      if (this.usedMaterials.has(material)) continue;
      material.dispose();
      this.lineMaterials.delete(key);
    }
    this.usedMaterials.clear();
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
}
