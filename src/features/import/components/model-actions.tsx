import { useTranslation } from "react-i18next";

import { ListItem } from "@/components/list-item";
import { useProjectUnit } from "@/features/editor/editor-context";
import { useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { getBounds3Size, transformBounds3 } from "@/geometry/bounds3";
import { createRotation, multiplyMatrices4 } from "@/geometry/matrix4";
import { WORLD_ORIGIN, Z_AXIS } from "@/geometry/vector3";
import { getElementOrientation } from "@/model/element-transform";
import { tiltModel } from "@/model/model-placement";
import type { ParsedModel } from "@/model/parsed-model";
import { getAssetMatrix } from "@/model/resolved-elements";
import type { ImportedAsset } from "@/model/schemas/elements";

import { ValueRow } from "./value-row";
import { useSizeFormat } from "../hooks/use-size-format";

/** The Inspector's rows for one imported model. */
export function ModelActions({ asset, model }: { asset: ImportedAsset; model: ParsedModel }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat(useProjectUnit());
  const updateAsset = useElementUpdate([asset]);
  const alignment = createRotation(WORLD_ORIGIN, Z_AXIS, -getElementOrientation(asset).rotation);
  const bounds = transformBounds3(
    multiplyMatrices4(alignment, getAssetMatrix(asset)),
    model.bounds,
  );
  return (
    <>
      <ValueRow label={t("importing.modelSize")} value={formatSize(getBounds3Size(bounds))} />
      <ListItem
        label={t("importing.tilt.action")}
        description={t("importing.tilt.description")}
        icon="axis-x-rotate-clockwise"
        onPress={() => updateAsset(() => tiltModel(asset, model))}
      />
    </>
  );
}
