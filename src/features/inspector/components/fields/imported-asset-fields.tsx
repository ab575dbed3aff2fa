import { useTranslation } from "react-i18next";

import { Notice } from "@/components/notice";
import { useEditor, useRunCommand } from "@/features/editor/editor-context";
import { DrawingActions } from "@/features/import/components/drawing-actions";
import { LoadingFileRow } from "@/features/import/components/loading-file-row";
import { ModelActions } from "@/features/import/components/model-actions";
import { UnitField } from "@/features/import/components/unit-field";
import { MaterialRow } from "@/features/materials/components/material-row";
import { getModelBase, setModelBase } from "@/model/model-placement";
import type { ResolvedAsset } from "@/model/resolved-elements";
import type { ImportedAsset } from "@/model/schemas/elements";

import { getSharedValue, useElementUpdate } from "../../hooks/use-element-update";

/** A model stays where it stands. A drawing keeps its origin, and so its own coordinates. */
function setUnitScale(asset: ResolvedAsset, unitScale: number): ImportedAsset {
  const scaledAsset = { ...asset, unitScale };
  if (asset.content.kind !== "model") return scaledAsset;
  const { model } = asset.content;
  return setModelBase(scaledAsset, model, getModelBase(asset, model));
}

export function ImportedAssetFields({ assets }: { assets: readonly ResolvedAsset[] }) {
  const { t } = useTranslation();
  const { viewController } = useEditor();
  const runCommand = useRunCommand();
  const updateAssets = useElementUpdate(assets);
  const [asset] = assets;
  const content = assets.length === 1 ? asset.content : null;
  if (content?.kind === "loading") return <LoadingFileRow fileName={asset.fileName} />;
  if (content?.kind === "missing") return <Notice tone="error" message={t("importing.missing")} />;

  const assignMaterial = (materialId: string | null) =>
    assets.map((selectedAsset) => ({ ...selectedAsset, materialId }));

  function changeUnit(unitScale: number) {
    updateAssets((selectedAsset) => setUnitScale(selectedAsset, unitScale));
    if (assets.some(({ type }) => type === "dxf")) viewController.fitAllViews();
  }

  return (
    <>
      <UnitField
        unitScale={getSharedValue(assets.map(({ unitScale }) => unitScale))}
        onChange={(unitScale) => runCommand(() => changeUnit(unitScale))}
      />
      {content?.kind === "drawing" && <DrawingActions asset={asset} drawing={content.drawing} />}
      {content?.kind === "model" && <ModelActions asset={asset} model={content.model} />}
      {assets.every(({ type }) => type !== "dxf") && (
        <MaterialRow
          materialId={getSharedValue(assets.map(({ materialId }) => materialId))}
          assignMaterial={assignMaterial}
          removeMaterial={() => assignMaterial(null)}
        />
      )}
    </>
  );
}
