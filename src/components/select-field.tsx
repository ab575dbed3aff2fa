import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "./app-text";
import type { Option } from "./chip";
import { useColors } from "./color-scheme";
import { FieldBox, FieldGroup } from "./field";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { Touchable } from "./touchable";

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shows the label inside the box instead of above it. */
  isLabelInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The platform's picker behind a field: a wheel in a sheet on iOS, and a drop-down elsewhere. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLabelInline,
  style,
}: SelectFieldProps<Value>) {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === "ios";
  const valueText = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.foreground }}
      style={hasWheel ? undefined : styles.invisiblePicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  const box = (
    <FieldBox prefix={isLabelInline ? label : undefined}>
      <AppText variant="field" numberOfLines={1} style={styles.value}>
        {valueText}
      </AppText>
      <Icon name="unfold-more-horizontal" color={colors.mutedForeground} />
    </FieldBox>
  );

  return (
    <FieldGroup label={isLabelInline ? undefined : label} style={style}>
      {hasWheel ? (
        <Touchable label={label} aria-valuetext={valueText} onPress={() => setIsWheelOpen(true)}>
          {box}
        </Touchable>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
      {isWheelOpen && (
        <Sheet
          title={label}
          closeButton="done"
          isContentDraggable={false}
          onClose={() => setIsWheelOpen(false)}
        >
          {picker}
        </Sheet>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: { position: "absolute", width: "100%", height: "100%", opacity: 0.001 },
});
