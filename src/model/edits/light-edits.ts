import type { Point3 } from "@/geometry/types";

import { getPointLights, getSun, MAX_POINT_LIGHT_COUNT } from "../presentation";
import { type Light, lightSchema, type SunStudy, sunStudySchema } from "../schemas/presentation";
import type { Project } from "../schemas/project";
import { getStudySun, type SunSettings } from "../sun";

const NEW_LIGHT_COLOR = "#FFD9A8";

export type LightChanges = Partial<Pick<Light, "position" | "intensity" | "color">>;

/** Adds a sun to a project whose file has none. */
export function updateSun(project: Project, changes: Partial<SunSettings>): Project {
  const sun = getSun(project.lights);
  const otherLights = project.lights.filter((light) => light !== sun);
  return { ...project, lights: [lightSchema.parse({ ...sun, ...changes }), ...otherLights] };
}

/** Moves the sun to where the changed study puts it. Its intensity stays as the user set it. */
export function updateSunStudy(project: Project, changes: Partial<SunStudy>): Project {
  const sunStudy = sunStudySchema.parse({ ...project.sunStudy, ...changes });
  const { direction, color } = getStudySun(sunStudy);
  return updateSun({ ...project, sunStudy }, { direction, color });
}

/** Does nothing once `project` has `MAX_POINT_LIGHT_COUNT` of them. */
export function addPointLight(project: Project, id: string, position: Point3): Project {
  if (getPointLights(project.lights).length >= MAX_POINT_LIGHT_COUNT) return project;
  const light = lightSchema.parse({
    id,
    kind: "point",
    position,
    direction: [0, 0, -1],
    intensity: 1,
    color: NEW_LIGHT_COLOR,
  });
  return { ...project, lights: [...project.lights, light] };
}

export function updateLight(project: Project, lightId: string, changes: LightChanges): Project {
  const lights = project.lights.map((light) =>
    light.id === lightId ? lightSchema.parse({ ...light, ...changes }) : light,
  );
  return { ...project, lights };
}

export function removeLight(project: Project, lightId: string): Project {
  return { ...project, lights: project.lights.filter((light) => light.id !== lightId) };
}
