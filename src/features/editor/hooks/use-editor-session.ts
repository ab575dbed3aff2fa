import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useApp } from "@/features/app-shell/app-context";
import { type EditorSession, openEditorSession } from "@/store/editor-session";

type SessionState =
  | { readonly status: "loading" }
  | { readonly status: "failed"; readonly error: unknown }
  | { readonly status: "open"; readonly session: EditorSession };

/** An uncaught error closes a release build. Returns the function that restores the handler. */
function saveBeforeUncaughtErrors(session: EditorSession): () => void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void session.saveNow().then(() => reportError(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(reportError);
}

/** Opens a project, and saves it when the app leaves the foreground, crashes or closes the Editor. */
export function useEditorSession(projectId: string): SessionState {
  const app = useApp();
  const [state, setState] = useState<SessionState>({ status: "loading" });

  useEffect(() => {
    let session: EditorSession | null = null;
    let isMounted = true;
    app.projectStore.load(projectId).then(
      ({ project }) => {
        if (!isMounted) return;
        session = openEditorSession(project, app);
        setState({ status: "open", session });
      },
      (error) => setState({ status: "failed", error }),
    );
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") void session?.saveNow();
    });
    return () => {
      isMounted = false;
      subscription.remove();
      void session?.closeSession();
    };
  }, [app, projectId]);

  useEffect(() => {
    if (state.status === "open") return saveBeforeUncaughtErrors(state.session);
  }, [state]);

  return state;
}
