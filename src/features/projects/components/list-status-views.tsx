import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
import { Row } from "@/components/row";
import { StatusIcon, StatusView } from "@/components/status-view";
import { useTabBarLayout } from "@/features/app-shell/hooks/use-tab-bar-layout";
import { SampleFlatButton } from "@/features/building/components/sample-flat-button";

import { RoomIllustration } from "./room-illustration";

export function EmptyListView({
  onCreate,
  onImport,
}: {
  onCreate: () => void;
  onImport: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ListStatusView
      picture={<RoomIllustration />}
      title={t("projects.empty.title")}
      description={t("projects.empty.description")}
    >
      <Row style={styles.buttons}>
        <ActionButton
          label={t("projects.new")}
          icon="plus"
          onPress={onCreate}
          style={styles.button}
        />
        <ActionButton
          label={t("common.import")}
          icon="tray-arrow-down"
          variant="secondary"
          onPress={onImport}
          style={styles.button}
        />
      </Row>
      <SampleFlatButton />
    </ListStatusView>
  );
}

export function NoMatchView({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <ListStatusView
      picture={<StatusIcon name="magnify" />}
      title={t("projects.noMatch.title")}
      description={t("projects.noMatch.description", { query: query.trim() })}
    >
      <ActionButton label={t("projects.search.clear")} variant="secondary" onPress={onClear} />
    </ListStatusView>
  );
}

export function LoadErrorView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ListStatusView
      picture={<StatusIcon name="folder-alert-outline" isNegative />}
      title={t("projects.loadError.title")}
      description={t("projects.loadError.description")}
    >
      <ActionButton label={t("common.retry")} icon="refresh" onPress={onRetry} />
    </ListStatusView>
  );
}

/** Centred in the space above the tab bar or the keyboard. */
function ListStatusView(props: ComponentProps<typeof StatusView>) {
  const { contentPadding } = useTabBarLayout();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <CenteredScrollView paddingBottom={Math.max(contentPadding, keyboardHeight)}>
      <StatusView {...props} />
    </CenteredScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 12, flexWrap: "wrap" },
  button: { flexGrow: 1, minWidth: 130 },
});
