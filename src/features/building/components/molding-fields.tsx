import { useTranslation } from "react-i18next";

import { Chip } from "@/components/chip";
import { Row } from "@/components/row";
import { getSharedValue, useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { MaterialRow } from "@/features/materials/components/material-row";
import { roundCoordinate } from "@/geometry/tolerances";
import type { ResolvedMolding } from "@/model/building/molding";

import { MoldingStyleFields } from "./molding-style-fields";

export function MoldingFields({ moldings }: { moldings: readonly ResolvedMolding[] }) {
  const { t } = useTranslation();
  const updateMoldings = useElementUpdate(moldings);
  const flipMoldings = () =>
    updateMoldings((molding) => ({ ...molding, points: molding.points.slice().reverse() }));
  return (
    <>
      <MoldingStyleFields
        moldingStyles={moldings}
        ceilingElevation={roundCoordinate(moldings[0].baseLevel - moldings[0].level)}
        onChange={(changes) => updateMoldings((molding) => ({ ...molding, ...changes }))}
      />
      <MaterialRow
        materialId={getSharedValue(moldings.map(({ materialId }) => materialId))}
        assignMaterial={(materialId) => moldings.map((molding) => ({ ...molding, materialId }))}
      />
      {moldings.every(({ hostId }) => hostId === null) && (
        <Row>
          <Chip label={t("building.wall.flip")} icon="swap-vertical" onPress={flipMoldings} />
        </Row>
      )}
    </>
  );
}
