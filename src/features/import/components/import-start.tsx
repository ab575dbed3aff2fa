import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { ListItem } from "@/components/list-item";
import { SheetFooter } from "@/components/sheet-footer";

const FORMATS = [
  { kind: "drawing", icon: "floor-plan" },
  { kind: "model", icon: "cube-outline" },
  { kind: "image", icon: "image-outline" },
] as const;

interface ImportStartProps {
  layerName?: string;
  onPickFiles: () => void;
}

/** Every row opens the same picker, because a file's content decides its type. */
export function ImportStart({ layerName, onPickFiles }: ImportStartProps) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        {FORMATS.map(({ kind, icon }) => (
          <ListItem
            key={kind}
            label={t(`importing.formats.${kind}.title`)}
            description={t(`importing.formats.${kind}.description`)}
            icon={icon}
            onPress={onPickFiles}
          />
        ))}
      </View>
      <AppText variant="caption" isMuted style={styles.note}>
        {t("importing.activeLayer", { name: layerName })}
      </AppText>
      <SheetFooter>
        <ActionButton
          label={t("importing.chooseFile")}
          icon="folder-outline"
          onPress={onPickFiles}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});
