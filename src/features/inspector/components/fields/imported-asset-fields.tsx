import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { FieldGroup } from "@/components/field";
import type { ResolvedAsset } from "@/model/resolved-elements";
import { LENGTH_UNITS, METERS_PER_UNIT } from "@/model/units";

import { getSharedValue, useElementUpdate } from "../../hooks/use-element-update";

export function ImportedAssetFields({ assets }: { assets: readonly ResolvedAsset[] }) {
  const { t } = useTranslation();
  const updateAssets = useElementUpdate(assets);
  return (
    <FieldGroup label={t("importing.fileUnit")}>
      <ChipGroup
        options={LENGTH_UNITS.map((unit) => ({ value: METERS_PER_UNIT[unit], label: unit }))}
        value={getSharedValue(assets.map((asset) => asset.unitScale))}
        onChange={(unitScale) => updateAssets((asset) => ({ ...asset, unitScale }))}
      />
    </FieldGroup>
  );
}
