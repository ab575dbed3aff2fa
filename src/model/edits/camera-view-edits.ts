import { type CameraView, cameraViewSchema } from "../schemas/presentation";
import type { Project } from "../schemas/project";
import { parseName } from "../validation";

function parseView(view: CameraView): CameraView {
  return cameraViewSchema.parse({ ...view, name: parseName(view.name) });
}

export function addCameraView(project: Project, view: CameraView): Project {
  return { ...project, cameraViews: [...project.cameraViews, parseView(view)] };
}

export function updateCameraView(
  project: Project,
  viewId: string,
  changes: Partial<Omit<CameraView, "id">>,
): Project {
  const cameraViews = project.cameraViews.map((view) =>
    view.id === viewId ? parseView({ ...view, ...changes }) : view,
  );
  return { ...project, cameraViews };
}

export function removeCameraView(project: Project, viewId: string): Project {
  return { ...project, cameraViews: project.cameraViews.filter((view) => view.id !== viewId) };
}
