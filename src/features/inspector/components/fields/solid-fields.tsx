import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useProjectUnit } from "@/features/editor/editor-context";
import { MaterialRow } from "@/features/materials/components/material-row";
import { IDENTITY_MATRIX2, invertMatrix2, transformPoints2 } from "@/geometry/matrix2";
import { getFramePlane, getProjectionMatrix } from "@/geometry/plane";
import { setElementContour } from "@/model/element-shape";
import type { Solid } from "@/model/schemas/elements";
import { getRealHeight, getSolidFrame, setRealHeight } from "@/model/solid";

import { getSharedValue, useElementUpdate } from "../../hooks/use-element-update";
import { useSizeControls } from "../../hooks/use-size-controls";

export function SolidFields({ solids }: { solids: readonly Solid[] }) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const updateSolids = useElementUpdate(solids);
  const [firstSolid] = solids;
  const planeKind = firstSolid.plane.kind;

  const frame = getSolidFrame(firstSolid);
  const profilePlane = getFramePlane(frame);
  const toRealSize = profilePlane ? getProjectionMatrix(frame, profilePlane) : IDENTITY_MATRIX2;
  const realProfile = { points: transformPoints2(toRealSize, firstSolid.profile), closed: true };
  const sizeControls = useSizeControls(
    solids.length === 1 && profilePlane ? realProfile : null,
    planeKind,
    (points) =>
      updateSolids((solid) =>
        setElementContour(solid, 0, transformPoints2(invertMatrix2(toRealSize), points)),
      ),
  );

  return (
    <>
      <Row>
        <NumberField
          label={t(planeKind === "ground" ? "inspector.height" : "inspector.depth")}
          value={getSharedValue(solids.map(getRealHeight))}
          unit={unit}
          onCommit={(height) => updateSolids((solid) => setRealHeight(solid, height))}
        />
        {sizeControls.map((control) => (
          <NumberField key={control.label} {...control} />
        ))}
      </Row>
      <MaterialRow
        materialId={getSharedValue(solids.map((solid) => solid.materialId))}
        assignMaterial={(materialId) => solids.map((solid) => ({ ...solid, materialId }))}
      />
    </>
  );
}
