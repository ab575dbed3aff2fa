import type { SampleNames } from "@/model/sample/sample-project";

export const building = {
  openSample: "Open the sample flat",
  sample: {
    project: "Sample flat",
    layers: {
      finishes: "Finishes",
      furniture: "Furniture",
      dimensions: "Dimensions",
      walls: "Walls",
    },
    rooms: { living: "Living", bedroom: "Bedroom", bathroom: "Bath" },
    views: { overview: "Overview", living: "Living room", bedroom: "Bedroom" },
  } satisfies SampleNames,
};
