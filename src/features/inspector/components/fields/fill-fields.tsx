import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { Row, Spacer } from "@/components/row";
import { useEditor, useLengthFormat } from "@/features/editor/editor-context";
import { FillStyleFields } from "@/features/fills/components/fill-style-fields";
import { MaterialRow } from "@/features/materials/components/material-row";
import { getPerimeter } from "@/geometry/polygon";
import type { Fill } from "@/model/schemas/elements";
import { formatDimensionWithUnit } from "@/model/units";

import { getSharedValue, useElementUpdate } from "../../hooks/use-element-update";

export function FillFields({ fills }: { fills: readonly Fill[] }) {
  const { t } = useTranslation();
  const { toolController, toolStore } = useEditor();
  const format = useLengthFormat();
  const updateFills = useElementUpdate(fills);
  const [firstFill] = fills;
  const perimeter = fills.reduce((sum, fill) => sum + getPerimeter(fill.boundary), 0);
  const assignMaterial = (materialId: string | null) =>
    fills.map((fill) => ({ ...fill, materialId }));

  function editPatternOrigin() {
    toolController.activateTool("select");
    toolController.tools.select.setMode("pattern-origin");
    toolStore.setState({ isInspectorOpen: false });
  }

  return (
    <>
      <FillStyleFields
        fillStyle={firstFill}
        onChange={(changes, gestureKey) =>
          updateFills((fill) => ({ ...fill, ...changes }), gestureKey)
        }
      />
      <Row>
        <AppText variant="label" isMuted>
          {t("fills.perimeter")}
        </AppText>
        <AppText variant="chip">{formatDimensionWithUnit(perimeter, format)}</AppText>
        <Spacer />
        {fills.length === 1 && firstFill.mode === "pattern" && (
          <Chip label={t("fills.origin")} icon="crosshairs" onPress={editPatternOrigin} />
        )}
      </Row>
      <MaterialRow
        materialId={getSharedValue(fills.map((fill) => fill.materialId))}
        assignMaterial={assignMaterial}
        removeMaterial={() => assignMaterial(null)}
      />
    </>
  );
}
