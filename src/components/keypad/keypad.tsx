import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TILE_RADIUS } from "@/constants/layout";
import { getDecimalSeparator } from "@/i18n/languages";

import { AppText } from "../app-text";
import { useColors } from "../color-scheme";
import { Icon } from "../icon";
import { Row } from "../row";
import { Touchable } from "../touchable";
import { BACKSPACE_KEY } from "./keypad-text";

const LENGTH_KEYS = [
  ["7", "8", "9", "mm", BACKSPACE_KEY],
  ["4", "5", "6", "cm", "+"],
  ["1", "2", "3", "m", "−"],
  [".", "0", "÷", "ft", "in"],
];

const NUMBER_KEYS = [
  ["7", "8", "9", BACKSPACE_KEY],
  ["4", "5", "6", "+"],
  ["1", "2", "3", "−"],
  [".", "0", "÷", "×"],
];

const SHORT_WINDOW_HEIGHT = 700;

interface KeypadProps {
  hasUnitKeys: boolean;
  onKeyPress: (key: string) => void;
}

/** The system's numeric keypad has no minus sign and no units, so the app has its own. */
export function Keypad({ hasUnitKeys, onKeyPress }: KeypadProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const height = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 38 : 48;
  const keyLabels: Partial<Record<string, string>> = {
    [BACKSPACE_KEY]: t("common.keypad.backspace"),
    "+": t("common.keypad.plus"),
    "−": t("common.keypad.minus"),
    "÷": t("common.keypad.divide"),
    "×": t("common.keypad.multiply"),
    ".": t("common.keypad.decimalSeparator"),
  };

  function renderKey(key: string) {
    const text = key === "." ? getDecimalSeparator(i18n.language) : key;
    const colorStyle = /[\d.]/.test(key)
      ? { backgroundColor: colors.fieldBackground, borderColor: colors.separator }
      : { backgroundColor: colors.controlBackground, borderColor: colors.controlBackground };
    return (
      <Touchable
        key={key}
        label={keyLabels[key] ?? key}
        hitSlop={4}
        onPress={() => onKeyPress(text)}
        style={[styles.key, colorStyle, { height }]}
      >
        {key === BACKSPACE_KEY ? (
          <Icon name="backspace-outline" />
        ) : (
          <AppText variant={/[a-z]/.test(key) ? "bodyStrong" : "headline"}>{text}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {(hasUnitKeys ? LENGTH_KEYS : NUMBER_KEYS).map((keys) => (
        <Row key={keys[0]}>{keys.map(renderKey)}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 8 },
  key: {
    flex: 1,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
