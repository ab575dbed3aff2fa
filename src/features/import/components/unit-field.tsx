import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { FieldGroup } from "@/components/field";
import { LENGTH_UNITS, METERS_PER_UNIT } from "@/model/units";

const UNIT_OPTIONS = LENGTH_UNITS.map((unit) => ({ value: METERS_PER_UNIT[unit], label: unit }));

interface UnitFieldProps {
  /** Metres per unit of the file. */
  unitScale: number | null;
  onChange: (unitScale: number) => void;
}

export function UnitField({ unitScale, onChange }: UnitFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t("importing.fileUnit")}>
      <ChipGroup<number> options={UNIT_OPTIONS} value={unitScale} onChange={onChange} />
    </FieldGroup>
  );
}
