import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/notice";
import { paintImportedDrawing } from "@/display-list/picture/paint-imported-drawing";
import type { Palette, Picture } from "@/display-list/picture/types";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { assessDrawingUnit, suggestDrawingUnit } from "@/formats/dxf/drawing-units";
import { getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import { IDENTITY_MATRIX2 } from "@/geometry/matrix2";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import { METERS_PER_UNIT, type ProjectUnit } from "@/model/units";
import type { DrawingSource } from "@/persistence/import-source";
import { getScreenMatrix } from "@/tools/viewport/orthographic";

import { useSizeFormat } from "../../hooks/use-size-format";
import { UnitField } from "../unit-field";
import { ValueRow } from "../value-row";
import {
  ConfirmButton,
  PREVIEW_MARGIN,
  PREVIEW_SIZE,
  type PreviewFormProps,
  PreviewFrame,
  PreviewPicture,
} from "./preview-frame";

function paintPreview(drawing: ParsedDrawing, palette: Palette): Picture {
  const [width, height] = getBoundsSize(drawing.bounds);
  const unitsPerPoint = Math.max(
    width / (PREVIEW_SIZE.width - 2 * PREVIEW_MARGIN),
    height / (PREVIEW_SIZE.height - 2 * PREVIEW_MARGIN),
  );
  const center = getBoundsCenter(drawing.bounds);
  const matrix = getScreenMatrix(
    { center, pixelsPerMeter: 1 / (unitsPerPoint || 1) },
    PREVIEW_SIZE,
  );
  const layerVisibility = drawing.layers.map((layer) => layer.visible);
  return paintImportedDrawing(
    {
      kind: "imported-drawing",
      drawing,
      layerVisibility,
      matrix: IDENTITY_MATRIX2,
      isFaint: false,
    },
    { matrix, size: PREVIEW_SIZE, palette, medium: "screen" },
  );
}

export function DrawingForm({
  source,
  unit,
  confirmLabel,
  onConfirm,
}: PreviewFormProps<DrawingSource> & { unit: ProjectUnit }) {
  const { t } = useTranslation();
  const { drawing } = source;
  const palette = useCanvasPalette();
  const formatSize = useSizeFormat(unit);
  const picture = useMemo(() => paintPreview(drawing, palette), [drawing, palette]);
  const [unitScale, setUnitScale] = useState(() => suggestDrawingUnit(drawing).metersPerUnit);
  const { size, plausibility, alternativeUnit } = assessDrawingUnit(drawing, unitScale);

  function renderRemark() {
    if (plausibility === "plausible") {
      const isGuessed = drawing.headerMetersPerUnit === null;
      return (
        isGuessed && <Notice tone="information" message={t("importing.unitRemarks.guessed")} />
      );
    }
    const remark = t(`importing.unitRemarks.${plausibility}`);
    if (alternativeUnit === null) return <Notice tone="warning" message={remark} />;
    const alternative = assessDrawingUnit(drawing, METERS_PER_UNIT[alternativeUnit]);
    const parameters = {
      unit: t(`importing.unitNames.${alternativeUnit}`),
      size: formatSize(alternative.size),
    };
    return (
      <Notice
        tone="warning"
        message={`${remark} ${t("importing.unitRemarks.alternative", parameters)}`}
        action={{
          label: t("importing.useUnit", parameters),
          onPress: () => setUnitScale(alternative.metersPerUnit),
        }}
      />
    );
  }

  return (
    <>
      <PreviewFrame>
        <PreviewPicture picture={picture} size={PREVIEW_SIZE} />
      </PreviewFrame>
      <ValueRow label={t("importing.size")} value={formatSize(size)} />
      {renderRemark()}
      <UnitField unitScale={unitScale} onChange={setUnitScale} />
      <ConfirmButton label={confirmLabel} onPress={() => onConfirm({ ...source, unitScale })} />
    </>
  );
}
