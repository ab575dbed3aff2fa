import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldGroup } from "@/components/field";
import { useNumberFormat } from "@/components/keypad/use-number-format";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { SelectField } from "@/components/select-field";
import { MAX_GRID_SPACING, MAX_HEIGHT, MIN_GRID_SPACING, MIN_HEIGHT } from "@/model/limits";
import { OutOfRangeError } from "@/model/out-of-range-error";
import { type ProjectSettings, projectSettingsSchema } from "@/model/schemas/project";
import { PROJECT_UNITS } from "@/model/units";

import { BackgroundPicker } from "./background-picker";

const LENGTH_FIELDS = [
  { name: "gridSpacing", minimum: MIN_GRID_SPACING, maximum: MAX_GRID_SPACING },
  { name: "defaultHeight", minimum: MIN_HEIGHT, maximum: MAX_HEIGHT },
] as const;

interface ProjectSettingsFieldsProps {
  settings: Omit<ProjectSettings, "name">;
  /** Receives only valid values. */
  onChange: (changes: Partial<ProjectSettings>) => void;
}

export function ProjectSettingsFields({ settings, onChange }: ProjectSettingsFieldsProps) {
  const { t } = useTranslation();
  const { formatValueWithSymbol } = useNumberFormat(settings.unit);

  function commitLength({ name, minimum, maximum }: (typeof LENGTH_FIELDS)[number], value: number) {
    if (!projectSettingsSchema.shape[name].safeParse(value).success) {
      throw new OutOfRangeError(formatValueWithSymbol(minimum), formatValueWithSymbol(maximum));
    }
    onChange({ [name]: value });
  }

  return (
    <>
      <SelectField
        label={t("projects.fields.unit")}
        options={PROJECT_UNITS.map((unit) => ({
          value: unit,
          label: t("common.unitWithSymbol", { name: t(`common.units.${unit}`), symbol: unit }),
        }))}
        value={settings.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <Row style={styles.lengths}>
        {LENGTH_FIELDS.map((field) => (
          <NumberField
            key={field.name}
            label={t(`projects.fields.${field.name}`)}
            value={settings[field.name]}
            unit={settings.unit}
            onCommit={(value) => commitLength(field, value)}
          />
        ))}
      </Row>
      <FieldGroup label={t("projects.fields.background")}>
        <BackgroundPicker
          value={settings.background}
          onChange={(background) => onChange({ background })}
        />
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lengths: { gap: 12 },
});
