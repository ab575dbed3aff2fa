import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ColorField } from "@/components/color-field";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { SegmentedControl } from "@/components/segmented-control";
import { SelectionRing } from "@/components/selection-ring";
import { SliderNumberField } from "@/components/slider-number-field";
import { Touchable } from "@/components/touchable";
import { TILE_RADIUS } from "@/constants/layout";
import { useProjectUnit } from "@/features/editor/editor-context";
import type { FillStyle } from "@/model/fill";
import { getPatternBackground } from "@/model/fill-colors";
import { getDefaultModuleSize, PATTERN_IDS } from "@/model/patterns/patterns";
import { assertPositiveLength, assertValidScaleFactor } from "@/model/validation";

import { FillSwatch } from "./fill-swatch";

const FILL_MODES = ["solid", "pattern", "gradient"] as const;
const SWATCH_SIZE = 48;

interface FillStyleProps {
  fillStyle: FillStyle;
  onChange: (changes: Partial<FillStyle>, gestureKey?: object) => void;
}

function PatternFields({ fillStyle, onChange }: FillStyleProps) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const defaultModuleSize = getDefaultModuleSize(fillStyle.patternId);
  const moduleSize =
    defaultModuleSize &&
    (fillStyle.moduleSize ?? defaultModuleSize).map((length) => length * fillStyle.patternScale);

  /** A typed size is the real size, so it replaces the scale. */
  function changeModuleSize(length: number, width: number) {
    assertPositiveLength(Math.min(length, width));
    onChange({ moduleSize: [length, width], patternScale: 1 });
  }

  function changeScale(patternScale: number, gestureKey?: object) {
    assertValidScaleFactor(patternScale);
    onChange({ patternScale }, gestureKey);
  }

  return (
    <>
      <View role="radiogroup" style={styles.patternGrid}>
        {PATTERN_IDS.map((patternId) => (
          <View key={patternId} style={styles.patternCell}>
            <Touchable
              role="radio"
              label={t(`fills.patterns.${patternId}`)}
              aria-checked={patternId === fillStyle.patternId}
              onPress={() => onChange({ patternId, moduleSize: null })}
            >
              <FillSwatch fillStyle={{ ...fillStyle, patternId }} size={SWATCH_SIZE} />
              {patternId === fillStyle.patternId && <SelectionRing borderRadius={TILE_RADIUS} />}
            </Touchable>
          </View>
        ))}
      </View>
      <SliderNumberField
        label={t("fills.patternScale")}
        value={fillStyle.patternScale}
        unit="factor"
        minimum={0.25}
        maximum={4}
        step={0.05}
        onChange={changeScale}
      />
      <Row>
        {moduleSize && (
          <>
            <NumberField
              label={t("fills.moduleLength")}
              value={moduleSize[0]}
              unit={unit}
              onCommit={(length) => changeModuleSize(length, moduleSize[1])}
            />
            <NumberField
              label={t("fills.moduleWidth")}
              value={moduleSize[1]}
              unit={unit}
              onCommit={(width) => changeModuleSize(moduleSize[0], width)}
            />
          </>
        )}
        <NumberField
          label={t("fills.patternRotation")}
          value={fillStyle.rotation}
          unit="degrees"
          onCommit={(rotation) => onChange({ rotation })}
        />
      </Row>
    </>
  );
}

function GradientFields({ fillStyle, onChange }: FillStyleProps) {
  const { t } = useTranslation();
  return (
    <>
      <LinearGradient
        colors={[fillStyle.colorA, getPatternBackground(fillStyle)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.gradientPreview}
      />
      <SliderNumberField
        label={t("fills.gradientAngle")}
        value={fillStyle.gradientAngle}
        unit="degrees"
        minimum={-180}
        maximum={180}
        step={5}
        onChange={(gradientAngle, gestureKey) => onChange({ gradientAngle }, gestureKey)}
      />
    </>
  );
}

/** The mode, colours and pattern of the brush or of a placed fill. */
export function FillStyleFields(props: FillStyleProps) {
  const { t } = useTranslation();
  const { fillStyle, onChange } = props;
  const { mode } = fillStyle;
  return (
    <>
      <Row style={styles.modeRow}>
        <SegmentedControl
          isCompact
          options={FILL_MODES.map((value) => ({ value, label: t(`fills.modes.${value}`) }))}
          value={mode}
          onChange={(value) => onChange({ mode: value })}
          style={styles.modes}
        />
        <ColorField
          label={t(`fills.firstColors.${mode}`)}
          value={fillStyle.colorA}
          onChange={(colorA, gestureKey) => onChange({ colorA }, gestureKey)}
        />
        {mode !== "solid" && (
          <ColorField
            label={t(`fills.secondColors.${mode}`)}
            value={getPatternBackground(fillStyle)}
            onChange={(colorB, gestureKey) => onChange({ colorB }, gestureKey)}
          />
        )}
      </Row>
      {mode === "pattern" && <PatternFields {...props} />}
      {mode === "gradient" && <GradientFields {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  modeRow: { gap: 6 },
  modes: { flex: 1 },
  patternGrid: { marginHorizontal: -4, flexDirection: "row", flexWrap: "wrap", rowGap: 10 },
  patternCell: { width: "16.66%", alignItems: "center" },
  gradientPreview: { height: 55, borderRadius: 16 },
});
