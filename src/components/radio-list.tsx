import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import type { Option } from "./chip";
import { useColors } from "./color-scheme";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface RadioListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Rows of a sheet, of which one is selected. */
export function RadioList<Value>({ options, value, onChange }: RadioListProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.row, isSelected && { backgroundColor: colors.selectionBackground }]}
          >
            <AppText variant={isSelected ? "sectionTitle" : "row"} style={styles.label}>
              {option.label}
            </AppText>
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              color={isSelected ? colors.selectionOutline : colors.mutedForeground}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    marginHorizontal: -8,
    paddingHorizontal: 17,
    borderRadius: 16,
    flexDirection: "row",
    alignItems: "center",
  },
  label: { flex: 1 },
});
