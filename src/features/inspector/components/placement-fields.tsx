import { useTranslation } from "react-i18next";

import { FieldGroup } from "@/components/field";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useEditor, useProjectUnit } from "@/features/editor/editor-context";
import { getBounds3Center, isBounds3Empty } from "@/geometry/bounds3";
import { createRotation, createTranslation, createUniformScale } from "@/geometry/matrix4";
import type { Matrix4 } from "@/geometry/types";
import { scaleVector3, X_AXIS, Y_AXIS, Z_AXIS } from "@/geometry/vector3";
import { getWorldBounds } from "@/meshes/element-mesh";
import { getElementOrientation } from "@/model/element-transform";
import type { ResolvedElement } from "@/model/resolved-elements";
import { assertValidScaleFactor } from "@/model/validation";
import { commitTransform } from "@/tools/transform/transform-commands";

const AXES = [
  { name: "X", direction: X_AXIS },
  { name: "Y", direction: Y_AXIS },
  { name: "Z", direction: Z_AXIS },
];

/** The position is the lowest corner of the selection's bounds, and it stays fixed under scaling. */
export function PlacementFields({ elements }: { elements: readonly ResolvedElement[] }) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const unit = useProjectUnit();
  const bounds = getWorldBounds(elements);
  const isPlacedByHost = elements.every(
    (element) => "hostId" in element && element.hostId !== null,
  );
  if (isPlacedByHost || isBounds3Empty(bounds)) return null;

  const { rotationAxis, rotation, scale } =
    elements.length === 1
      ? getElementOrientation(elements[0])
      : { rotationAxis: context.getViewport().plane.normal, rotation: 0, scale: 1 };
  const applyMatrix = (matrix: Matrix4) => commitTransform(context, elements, matrix);

  function changeScale(newScale: number) {
    assertValidScaleFactor(newScale);
    applyMatrix(createUniformScale(bounds.min, newScale / scale));
  }

  return (
    <>
      <FieldGroup
        label={t("common.unitWithSymbol", { name: t("inspector.position"), symbol: unit })}
      >
        <Row>
          {AXES.map(({ name, direction }, index) => (
            <NumberField
              key={name}
              label={name}
              prefix={name}
              isUnitHidden
              value={bounds.min[index]}
              unit={unit}
              onCommit={(value) =>
                applyMatrix(createTranslation(scaleVector3(direction, value - bounds.min[index])))
              }
            />
          ))}
        </Row>
      </FieldGroup>
      <Row>
        <NumberField
          label={t("inspector.rotation")}
          prefix={t("inspector.rotation")}
          value={rotation}
          unit="degrees"
          onCommit={(angle) =>
            applyMatrix(createRotation(getBounds3Center(bounds), rotationAxis, angle - rotation))
          }
        />
        <NumberField
          label={t("inspector.scale")}
          prefix={t("inspector.scale")}
          value={scale}
          unit="factor"
          onCommit={changeScale}
        />
      </Row>
    </>
  );
}
