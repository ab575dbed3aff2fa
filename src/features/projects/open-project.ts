import { router } from "expo-router";

/** `navigate` ignores the route that is already on top, so a double tap opens one Editor. */
export function openProject(projectId: string): void {
  router.navigate({ pathname: "/editor/[projectId]", params: { projectId } });
}
