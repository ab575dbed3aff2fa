import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
import { StatusIcon, StatusView } from "@/components/status-view";

import { ThemedScreen } from "./themed-screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ThemedScreen>
      <CenteredScrollView>
        <StatusView
          picture={<StatusIcon name="link-variant-off" />}
          title={t("common.notFound.title")}
          description={t("common.notFound.description")}
        >
          <ActionButton label={t("common.backToProjects")} onPress={() => router.dismissTo("/")} />
        </StatusView>
      </CenteredScrollView>
    </ThemedScreen>
  );
}
