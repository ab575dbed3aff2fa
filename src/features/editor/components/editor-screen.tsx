import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "@/components/action-button";
import { CenteredScrollView } from "@/components/centered-scroll-view";
import { ErrorBoundary } from "@/components/error-boundary";
import { Screen } from "@/components/screen";
import { StatusIcon, StatusView } from "@/components/status-view";
import { ThemedScreen } from "@/features/app-shell/components/themed-screen";
import { type SceneCapture, SceneCaptureContext } from "@/features/canvas-3d/scene-capture";
import { EditorImportProvider } from "@/features/import/components/editor-import-provider";
import { RecoverySheet } from "@/features/projects/components/recovery-sheet";
import { describeError } from "@/i18n/describe-error";
import type { EditorSession } from "@/store/editor-session";

import { EditorContext } from "../editor-context";
import { EditorFailureView } from "./editor-failure-view";
import { EditorLayout } from "./editor-layout";
import { EditorLoadingView } from "./editor-loading-view";
import { useEditorSession } from "../hooks/use-editor-session";

function OpenEditor({ session }: { session: EditorSession }) {
  const background = useStore(session.documentStore, (state) => state.project.background);
  const captureRef = useRef<SceneCapture>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    session.touchRouter.cancelTouches();
    void session.saveNow();
    setHasFailed(true);
  }

  return (
    <EditorContext value={session}>
      <SceneCaptureContext value={captureRef}>
        {hasFailed ? (
          <Screen colorScheme={background}>
            <EditorFailureView onRetry={() => setHasFailed(false)} />
          </Screen>
        ) : (
          // The boundary encloses the `Screen`, which renders the content of every sheet.
          <ErrorBoundary onError={handleError}>
            <Screen colorScheme={background}>
              <EditorImportProvider>
                <EditorLayout />
              </EditorImportProvider>
              <RecoverySheet />
            </Screen>
          </ErrorBoundary>
        )}
      </SceneCaptureContext>
    </EditorContext>
  );
}

export function EditorScreen({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const state = useEditorSession(projectId);
  if (state.status === "open") return <OpenEditor session={state.session} />;
  return (
    <ThemedScreen>
      {state.status === "loading" ? (
        <EditorLoadingView />
      ) : (
        <CenteredScrollView>
          <StatusView
            picture={<StatusIcon name="file-alert-outline" isNegative />}
            title={t("editor.openFailed")}
            description={describeError(state.error, t)}
          >
            <ActionButton
              label={t("common.backToProjects")}
              onPress={() => router.dismissTo("/")}
            />
          </StatusView>
        </CenteredScrollView>
      )}
    </ThemedScreen>
  );
}
