import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { Row } from "@/components/row";
import { SelectionRing } from "@/components/selection-ring";
import { Touchable } from "@/components/touchable";
import { COLORS } from "@/constants/colors";
import { type Background, BACKGROUNDS } from "@/model/schemas/project";

import { GridBackground } from "./grid-background";

const SWATCH_RADIUS = 16;

interface BackgroundPickerProps {
  value: Background;
  onChange: (background: Background) => void;
}

/** A sample of the canvas in each background. */
export function BackgroundPicker({ value, onChange }: BackgroundPickerProps) {
  const { t } = useTranslation();
  const borderColor = useColors().separator;
  return (
    <Row role="radiogroup" style={styles.options}>
      {BACKGROUNDS.map((background) => {
        const label = t(`common.backgrounds.${background}`);
        const { canvasBackground, majorGridLine, foreground } = COLORS[background];
        const isSelected = background === value;
        return (
          <Touchable
            key={background}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(background)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: canvasBackground, borderColor }]}>
              <GridBackground color={majorGridLine} />
              <AppText variant="bodyStrong" color={foreground}>
                {label}
              </AppText>
              {isSelected && <Icon name="check-circle" color={foreground} />}
            </View>
            {isSelected && <SelectionRing borderRadius={SWATCH_RADIUS} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12, marginTop: 2 },
  option: { flex: 1 },
  swatch: {
    height: 78,
    paddingHorizontal: 12,
    paddingBottom: 10,
    borderRadius: SWATCH_RADIUS,
    borderWidth: 1,
    overflow: "hidden",
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
});
