import { use } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";

import { OpenImportSheetContext } from "./editor-import-provider";

export function ImportButton() {
  const { t } = useTranslation();
  const openSheet = use(OpenImportSheetContext);
  return <IconButton label={t("common.import")} icon="tray-arrow-down" onPress={openSheet} />;
}
