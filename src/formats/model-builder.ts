import { createEmptyBounds3, extendBounds3, getPositionBounds } from "@/geometry/bounds3";
import type { ModelMaterial, ModelMesh, ParsedModel } from "@/model/parsed-model";

import { bakeMeshPart } from "./bake-mesh-part";
import type { MeshPart } from "./mesh-parts";
import { ModelError } from "./model-error";
import { assertTriangleCount } from "./model-limits";
import type { ModelResources } from "./model-resources";
import type { MeshGeometry } from "./weld-vertices";

/** three's loaders read this many triangles in about one time slice. */
export const CHUNK_TRIANGLE_COUNT = 1500;

/** Each mesh costs time in every drawing of its model, so further objects share their meshes. */
export const MAX_MESH_COUNT = 1000;

interface PendingMesh {
  readonly material: ModelMaterial;
  /** Their indices count from the start of the mesh. */
  readonly parts: MeshGeometry[];
  vertexCount: number;
  indexCount: number;
}

function joinParts({ material, parts, vertexCount, indexCount }: PendingMesh): ModelMesh {
  function joinAttribute<Values extends Float32Array | Uint32Array>(
    name: keyof MeshGeometry,
    values: Values,
  ): Values {
    let offset = 0;
    for (const part of parts) {
      values.set(part[name], offset);
      offset += part[name].length;
    }
    return values;
  }
  return {
    positions: joinAttribute("positions", new Float32Array(vertexCount * 3)),
    normals: joinAttribute("normals", new Float32Array(vertexCount * 3)),
    uvs: joinAttribute("uvs", new Float32Array(vertexCount * 2)),
    indices: joinAttribute("indices", new Uint32Array(indexCount)),
    material,
  };
}

/** Collects loaded parts into one mesh per object and material, and enforces the limits on them. */
export class ModelBuilder {
  private readonly meshes: PendingMesh[] = [];
  private readonly objectMeshes = new Map<ModelMaterial, PendingMesh>();
  private readonly bounds = createEmptyBounds3();
  private objectIndex = 0;
  private triangleCount = 0;

  /** The calls for one `objectIndex` must be consecutive. */
  addPart(objectIndex: number, part: MeshPart): void {
    if (part.count === 0) return;
    if (objectIndex !== this.objectIndex && this.meshes.length < MAX_MESH_COUNT) {
      this.objectMeshes.clear();
    }
    this.objectIndex = objectIndex;
    this.triangleCount += part.count / 3;
    assertTriangleCount(this.triangleCount);
    const geometry = bakeMeshPart(part);
    const { positions, indices } = geometry;
    extendBounds3(this.bounds, getPositionBounds(positions));

    const mesh = this.objectMeshes.get(part.material) ?? this.addMesh(part.material);
    const firstVertex = mesh.vertexCount;
    for (let index = 0, count = indices.length; index < count; index++) {
      indices[index] += firstVertex;
    }
    mesh.parts.push(geometry);
    mesh.vertexCount += positions.length / 3;
    mesh.indexCount += indices.length;
  }

  buildModel(resources: ModelResources, headerMetersPerUnit: number | null): ParsedModel {
    if (this.meshes.length === 0) throw new ModelError("model-empty");
    return {
      meshes: this.meshes.map(joinParts),
      bounds: this.bounds,
      headerMetersPerUnit,
      missingFileNames: [...resources.missingFileNames],
      textureErrors: resources.textureErrors,
    };
  }

  private addMesh(material: ModelMaterial): PendingMesh {
    const mesh = { material, parts: [], vertexCount: 0, indexCount: 0 };
    this.meshes.push(mesh);
    this.objectMeshes.set(material, mesh);
    return mesh;
  }
}
