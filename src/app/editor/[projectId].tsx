import { Stack, useLocalSearchParams } from "expo-router";

import { EditorScreen } from "@/features/editor/components/editor-screen";

export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";

export default function EditorRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <>
      {/* iOS's back swipe would take a stroke that starts near the edge, and would skip the save. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <EditorScreen key={projectId} projectId={projectId} />
    </>
  );
}
