import { useTranslation } from "react-i18next";

import { TabHeader } from "@/features/app-shell/components/tab-header";

export function SettingsScreen() {
  const { t } = useTranslation();
  return <TabHeader title={t("settings.title")} />;
}
