import { DEFAULT_MATERIAL } from "./materials";
import type { Presentation } from "./schemas/presentation";

export function createDefaultPresentation(createId: () => string): Presentation {
  return {
    materials: [DEFAULT_MATERIAL],
    lights: [
      {
        id: createId(),
        kind: "sun",
        position: [0, 0, 10],
        direction: [0.48, 0.36, -0.8],
        intensity: 1,
        color: "#FFFFFF",
      },
    ],
    cameraViews: [],
  };
}
