import { type ErrorBoundaryProps, router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
import { StatusIcon, StatusView } from "@/components/status-view";

import { ThemedScreen } from "./themed-screen";

/** Replaces a route that threw while rendering. A route exports it as `ErrorBoundary`. */
export function RouteErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isProjectsRoute = usePathname() === "/";
  return (
    <ThemedScreen>
      <CenteredScrollView>
        <StatusView
          picture={<StatusIcon name="alert-circle-outline" isNegative />}
          title={t("common.routeError.title")}
          description={t("common.routeError.description")}
        >
          <ActionButton label={t("common.retry")} icon="refresh" onPress={() => void retry()} />
          {!isProjectsRoute && (
            <ActionButton
              label={t("common.backToProjects")}
              variant="secondary"
              onPress={() => router.dismissTo("/")}
            />
          )}
        </StatusView>
      </CenteredScrollView>
    </ThemedScreen>
  );
}
