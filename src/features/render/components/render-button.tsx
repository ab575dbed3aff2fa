import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { useEditor } from "@/features/editor/editor-context";

export function RenderButton() {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  return (
    <IconButton
      label={t("render.title")}
      icon="white-balance-sunny"
      onPress={() => renderStore.setState({ isActive: true })}
    />
  );
}
