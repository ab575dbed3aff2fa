import type { Project } from "@/model/schemas/project";

import { buildFill, buildLayer, buildProject, buildSolid } from "./builders";

/** A project with two layers, a fill, a solid, the sun and a point light. */
export function buildFurnishedProject(): Project {
  const project = buildProject({
    layers: [buildLayer(), buildLayer({ id: "finishes", name: "Finishes", order: 1 })],
    fills: [buildFill({ layerId: "finishes", mode: "pattern" })],
    solids: [buildSolid()],
  });
  const [sun] = project.lights;
  return { ...project, lights: [sun, { ...sun, id: "lamp", kind: "point", position: [2, 1, 2] }] };
}
