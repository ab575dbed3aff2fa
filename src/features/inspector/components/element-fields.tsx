import { FurnitureFields } from "@/features/building/components/furniture-fields";
import { MoldingFields } from "@/features/building/components/molding-fields";
import { OpeningFields } from "@/features/building/components/opening-fields";
import { RoomFields } from "@/features/building/components/room-fields";
import { WallFields } from "@/features/building/components/wall-fields";
import { filterByType } from "@/model/elements";
import type { ResolvedElement } from "@/model/resolved-elements";

import { DimensionFields, LabelFields } from "./fields/annotation-fields";
import { FillFields } from "./fields/fill-fields";
import { ImportedAssetFields } from "./fields/imported-asset-fields";
import { ReferenceImageFields } from "./fields/reference-image-fields";
import { SolidFields } from "./fields/solid-fields";
import { StrokeFields } from "./fields/stroke-fields";

/** The fields of the selection's own type. A selection of mixed types has none. */
export function ElementFields({ elements }: { elements: readonly ResolvedElement[] }) {
  const { elementType } = elements[0];
  if (elements.some((element) => element.elementType !== elementType)) return null;
  switch (elementType) {
    case "stroke":
      return <StrokeFields strokes={filterByType(elements, elementType)} />;
    case "dimension":
      return <DimensionFields dimensions={filterByType(elements, elementType)} />;
    case "label":
      return <LabelFields labels={filterByType(elements, elementType)} />;
    case "fill":
      return <FillFields fills={filterByType(elements, elementType)} />;
    case "solid":
      return <SolidFields solids={filterByType(elements, elementType)} />;
    case "wall":
      return <WallFields walls={filterByType(elements, elementType)} />;
    case "opening":
      return <OpeningFields openings={filterByType(elements, elementType)} />;
    case "room":
      return <RoomFields rooms={filterByType(elements, elementType)} />;
    case "molding":
      return <MoldingFields moldings={filterByType(elements, elementType)} />;
    case "furniture":
      return <FurnitureFields pieces={filterByType(elements, elementType)} />;
    case "importedAsset":
      return <ImportedAssetFields assets={filterByType(elements, elementType)} />;
    case "referenceImage":
      return <ReferenceImageFields images={filterByType(elements, elementType)} />;
  }
}
