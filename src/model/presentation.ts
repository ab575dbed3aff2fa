import { DEFAULT_MATERIAL } from "./materials";
import { type Presentation, sunStudySchema } from "./schemas/presentation";
import { SUN_PRESETS } from "./sun";

/** Each point light adds to the cost of every pixel. Those past the limit are not rendered. */
export const MAX_POINT_LIGHT_COUNT = 8;

export function createDefaultPresentation(createId: () => string): Presentation {
  return {
    materials: [DEFAULT_MATERIAL],
    lights: [{ id: createId(), kind: "sun", position: [0, 0, 10], ...SUN_PRESETS.noon }],
    cameraViews: [],
    sunStudy: sunStudySchema.parse({}),
  };
}
