import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/action-button";
import { useColors } from "@/components/color-scheme";
import { FieldBox, FieldInput } from "@/components/field";
import { HeaderBar } from "@/components/header-bar";
import { Icon } from "@/components/icon";
import { useBackButton } from "@/components/use-back-button";
import { MAX_NAME_LENGTH } from "@/model/limits";

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

export function SearchHeader({ query, onChange, onClose }: SearchHeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useBackButton(onClose);
  return (
    <HeaderBar>
      <FieldBox style={[styles.box, { backgroundColor: colors.surfaceBackground }]}>
        <Icon name="magnify" color={colors.mutedForeground} />
        <FieldInput
          aria-label={t("projects.search.field")}
          placeholder={t("projects.search.field")}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </FieldBox>
      <ActionButton label={t("common.cancel")} variant="secondary" isCompact onPress={onClose} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, height: 44, borderRadius: 22 },
});
