import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { FieldGroup } from "@/components/field";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useProjectUnit, useRunCommand } from "@/features/editor/editor-context";
import { getSharedValue } from "@/features/inspector/hooks/use-element-update";
import { assertValidThickness } from "@/model/building/wall";
import type { WallStyle } from "@/model/edits/wall-edits";
import { WALL_ALIGNMENTS } from "@/model/schemas/building";
import { assertValidHeight } from "@/model/validation";

interface WallStyleFieldsProps {
  wallStyles: readonly WallStyle[];
  onChange: (changes: Partial<WallStyle>) => void;
  /** Shown first in the row of sizes. */
  lengthField?: ReactNode;
}

export function WallStyleFields({ wallStyles, onChange, lengthField }: WallStyleFieldsProps) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const runCommand = useRunCommand();

  function changeThickness(thickness: number) {
    assertValidThickness(thickness);
    onChange({ thickness });
  }

  function changeHeight(height: number) {
    assertValidHeight(Math.max(height, 0));
    onChange({ height });
  }

  return (
    <>
      <Row>
        {lengthField}
        <NumberField
          label={t("building.wall.thickness")}
          value={getSharedValue(wallStyles.map(({ thickness }) => thickness))}
          unit={unit}
          onCommit={changeThickness}
        />
        <NumberField
          label={t("inspector.height")}
          value={getSharedValue(wallStyles.map(({ height }) => height))}
          unit={unit}
          onCommit={changeHeight}
        />
      </Row>
      <FieldGroup label={t("building.wall.alignment")}>
        <ChipGroup
          options={WALL_ALIGNMENTS.map((value) => ({
            value,
            label: t(`building.wall.alignments.${value}`),
          }))}
          value={getSharedValue(wallStyles.map(({ alignment }) => alignment))}
          onChange={(alignment) => runCommand(() => onChange({ alignment }))}
        />
      </FieldGroup>
    </>
  );
}
