import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useProjectUnit } from "@/features/editor/editor-context";
import { getSharedValue, useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { MaterialRow } from "@/features/materials/components/material-row";
import { resizeFurniture } from "@/model/furniture/placement";
import type { Furniture } from "@/model/schemas/building";

const SIZE_NAMES = ["width", "depth", "height"] as const;

export function FurnitureFields({ pieces }: { pieces: readonly Furniture[] }) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const updatePieces = useElementUpdate(pieces);
  return (
    <>
      <Row>
        {SIZE_NAMES.map((name) => (
          <NumberField
            key={name}
            label={t(`inspector.${name}`)}
            value={getSharedValue(pieces.map(({ size }) => size[name]))}
            unit={unit}
            onCommit={(length) => updatePieces((piece) => resizeFurniture(piece, name, length))}
          />
        ))}
      </Row>
      <Row>
        <NumberField
          label={t("building.elevation")}
          prefix={t("building.elevation")}
          value={getSharedValue(pieces.map(({ elevation }) => elevation))}
          unit={unit}
          onCommit={(elevation) => updatePieces((piece) => ({ ...piece, elevation }))}
        />
      </Row>
      <MaterialRow
        materialId={getSharedValue(pieces.map(({ materialId }) => materialId))}
        assignMaterial={(materialId) => pieces.map((piece) => ({ ...piece, materialId }))}
      />
    </>
  );
}
