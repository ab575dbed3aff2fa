import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/chip";
import { ColorField } from "@/components/color-field";
import { Row, Spacer } from "@/components/row";
import { SliderField } from "@/components/slider-field";
import { resolvePaint } from "@/display-list/picture/palette";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { useDocumentState, useLengthFormat } from "@/features/editor/editor-context";
import { getLayersById } from "@/model/layers";
import { getStrokePaint, type StrokeStyle } from "@/model/stroke";
import { formatNumber } from "@/model/units";

const LINE_STYLES = ["solid", "dashed"] as const;

/** Returns the colour in which the canvas draws a stroke of `style` on a layer. */
export function useStrokeColor(style: StrokeStyle, layerId: string): string {
  const layer = useDocumentState((state) => getLayersById(state.project.layers).get(layerId));
  return resolvePaint(getStrokePaint(style), layer?.color ?? style.color, useCanvasPalette());
}

interface StrokeStyleFieldsProps {
  style: StrokeStyle;
  layerId: string;
  onChange: (changes: Partial<StrokeStyle>, gestureKey?: object) => void;
}

export function StrokeStyleFields({ style, layerId, onChange }: StrokeStyleFieldsProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useLengthFormat();
  const displayColor = useStrokeColor(style, layerId);
  return (
    <>
      <Row>
        <ChipGroup
          options={LINE_STYLES.map((value) => ({
            value,
            label: t(`inspector.lineStyles.${value}`),
          }))}
          value={style.lineStyle}
          onChange={(lineStyle) => onChange({ lineStyle })}
        />
        <Spacer />
        <ColorField
          label={t("inspector.lineColor")}
          value={style.color}
          displayColor={displayColor}
          onChange={(color, gestureKey) => onChange({ color }, gestureKey)}
        />
      </Row>
      <SliderField
        label={t("inspector.lineWidth")}
        value={style.width}
        valueText={`${formatNumber(style.width, decimalSeparator, 1)} pt`}
        minimum={0.5}
        maximum={8}
        step={0.5}
        onChange={(width, gestureKey) => onChange({ width }, gestureKey)}
      />
    </>
  );
}
