import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useProjectUnit, useRunCommand } from "@/features/editor/editor-context";
import { getSharedValue } from "@/features/inspector/hooks/use-element-update";
import { assertValidOpeningSize, type OpeningStyle } from "@/model/building/opening";
import { OPENING_SHAPES } from "@/model/building/opening-shapes";
import { EditError } from "@/model/edit-error";

interface OpeningStyleFieldsProps {
  openingStyles: readonly OpeningStyle[];
  onChange: (changes: Partial<OpeningStyle>) => void;
}

const SIZE_NAMES = ["width", "height"] as const;

export function OpeningStyleFields({ openingStyles, onChange }: OpeningStyleFieldsProps) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const runCommand = useRunCommand();
  const sharedShape = getSharedValue(openingStyles.map(({ shape }) => shape));

  function changeSize(name: (typeof SIZE_NAMES)[number], length: number) {
    assertValidOpeningSize(length);
    onChange({ [name]: length });
  }

  function changeSill(sill: number) {
    if (sill < 0) throw new EditError("opening-outside-face");
    onChange({ sill });
  }

  return (
    <>
      <Row>
        {SIZE_NAMES.map((name) => (
          <NumberField
            key={name}
            label={t(`inspector.${name}`)}
            value={getSharedValue(openingStyles.map((style) => style[name]))}
            unit={unit}
            onCommit={(length) => changeSize(name, length)}
          />
        ))}
        <NumberField
          label={t("building.opening.sill")}
          value={getSharedValue(openingStyles.map(({ sill }) => sill))}
          unit={unit}
          onCommit={changeSill}
        />
      </Row>
      <ChipGroup
        options={OPENING_SHAPES.map((value) => ({
          value,
          label: t(`building.opening.shapes.${value}`),
        }))}
        value={typeof sharedShape === "string" ? sharedShape : null}
        onChange={(shape) => runCommand(() => onChange({ shape }))}
      />
    </>
  );
}
