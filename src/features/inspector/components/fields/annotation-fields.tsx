import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { CommittingTextField } from "@/components/text-field";
import { useLengthFormat, useProjectUnit, useRunCommand } from "@/features/editor/editor-context";
import { getMeasuredLength } from "@/model/dimension";
import { setElementContour } from "@/model/element-shape";
import { MAX_TEXT_LENGTH } from "@/model/limits";
import type { Dimension, Label } from "@/model/schemas/elements";
import { formatDimensionLength } from "@/model/units";
import { assertPositiveLength, parseLabelText } from "@/model/validation";

import { getSharedValue, useElementUpdate } from "../../hooks/use-element-update";

const ORIENTATIONS = ["aligned", "horizontal", "vertical"] as const;

export function DimensionFields({ dimensions }: { dimensions: readonly Dimension[] }) {
  const { t } = useTranslation();
  const format = useLengthFormat();
  const runCommand = useRunCommand();
  const updateDimensions = useElementUpdate(dimensions);

  /** Setting the points again refuses an orientation along which they coincide. */
  const changeOrientation = (orientation: Dimension["orientation"]) =>
    updateDimensions((dimension) =>
      setElementContour({ ...dimension, orientation }, 0, [dimension.start, dimension.end]),
    );

  return (
    <>
      <CommittingTextField
        label={t("inspector.textOverride")}
        value={getSharedValue(dimensions.map((dimension) => dimension.textOverride)) ?? ""}
        placeholder={formatDimensionLength(getMeasuredLength(dimensions[0]), format)}
        maxLength={MAX_TEXT_LENGTH}
        onCommit={(text) =>
          updateDimensions((dimension) => ({ ...dimension, textOverride: text.trim() || null }))
        }
      />
      <ChipGroup
        options={ORIENTATIONS.map((value) => ({
          value,
          label: t(`tools.names.${value}Dimension`),
        }))}
        value={getSharedValue(dimensions.map((dimension) => dimension.orientation))}
        onChange={(orientation) => runCommand(() => changeOrientation(orientation))}
      />
      <Row>
        <NumberField
          label={t("inspector.lineOffset")}
          prefix={t("inspector.lineOffset")}
          value={getSharedValue(dimensions.map((dimension) => dimension.offset))}
          unit={format.unit}
          onCommit={(offset) => updateDimensions((dimension) => ({ ...dimension, offset }))}
        />
      </Row>
    </>
  );
}

export function LabelFields({ labels }: { labels: readonly Label[] }) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const updateLabels = useElementUpdate(labels);

  function changeTextHeight(textHeight: number) {
    assertPositiveLength(textHeight);
    updateLabels((label) => ({ ...label, textHeight }));
  }

  return (
    <>
      <CommittingTextField
        label={t("inspector.text")}
        value={getSharedValue(labels.map((label) => label.text)) ?? ""}
        maxLength={MAX_TEXT_LENGTH}
        onCommit={(text) => updateLabels((label) => ({ ...label, text: parseLabelText(text) }))}
      />
      <Row>
        <NumberField
          label={t("inspector.textHeight")}
          prefix={t("inspector.textHeight")}
          value={getSharedValue(labels.map((label) => label.textHeight))}
          unit={unit}
          onCommit={changeTextHeight}
        />
      </Row>
    </>
  );
}
