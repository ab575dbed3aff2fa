import { DEFAULT_MATERIAL } from "./materials";
import { type Light, type Presentation, sunStudySchema } from "./schemas/presentation";
import type { Background, Project } from "./schemas/project";
import { getDaylightFraction, SUN_PRESETS } from "./sun";

/** Each point light adds to the cost of every pixel. Those past the limit are not rendered. */
export const MAX_POINT_LIGHT_COUNT = 8;

/** Below this fraction of full daylight, a render has the dark backdrop. */
const NIGHT_DAYLIGHT_FRACTION = 0.25;

const DEFAULT_SUN: Light = { id: "sun", kind: "sun", position: [0, 0, 10], ...SUN_PRESETS.noon };

export function createDefaultPresentation(createId: () => string): Presentation {
  return {
    materials: [DEFAULT_MATERIAL],
    lights: [{ ...DEFAULT_SUN, id: createId() }],
    cameraViews: [],
    sunStudy: sunStudySchema.parse({}),
  };
}

/** Falls back to the sun at noon. */
export function getSun(lights: readonly Light[]): Light {
  return lights.find((light) => light.kind === "sun") ?? DEFAULT_SUN;
}

export function getPointLights(lights: readonly Light[]): Light[] {
  return lights.filter((light) => light.kind === "point");
}

/** A render has the project's background by day, and the dark one at night. */
export function getRenderBackdrop({ lights, background }: Project): Background {
  const daylight = getDaylightFraction(getSun(lights).direction);
  return daylight < NIGHT_DAYLIGHT_FRACTION ? "dark" : background;
}
