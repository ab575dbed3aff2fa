import { createDefaultPresentation } from "./presentation";
import {
  FORMAT_VERSION,
  type Project,
  type ProjectFile,
  projectFileSchema,
  type ProjectSettings,
} from "./schemas/project";

/** Returns an id that is unique across devices. */
export type IdFactory = () => string;

/** A pure function from project to project. It throws an `EditError` to refuse. */
export type Edit = (project: Project) => Project;

export const THUMBNAIL_PATH = "thumbnail.png";

/** The first layer's colour. A stroke that has it is drawn in the colour of its layer. */
export const LAYER_LINE_COLOR = "#1C1C1E";

/** In metres. */
export const DEFAULT_GRID_SPACING = 0.1;
export const DEFAULT_WALL_HEIGHT = 2.8;

export function fromProjectFile({ project: metadata, ...content }: ProjectFile): Project {
  return { ...metadata, ...content };
}

export function toProjectFile(project: Project): ProjectFile {
  const { name, unit, gridSpacing, defaultHeight, background, ...otherFields } = project;
  const { id, createdAt, modifiedAt, thumbnailPath, formatVersion, ...content } = otherFields;
  const settings = { name, unit, gridSpacing, defaultHeight, background };
  return {
    formatVersion,
    project: { id, ...settings, createdAt, modifiedAt, thumbnailPath, formatVersion },
    ...content,
  };
}

export function createProject(
  settings: ProjectSettings,
  options: { layerName: string; createId: IdFactory; createdAt: Date },
): Project {
  const id = options.createId();
  const timestamp = options.createdAt.toISOString();
  return fromProjectFile(
    projectFileSchema.parse({
      formatVersion: FORMAT_VERSION,
      project: {
        ...settings,
        id,
        createdAt: timestamp,
        modifiedAt: timestamp,
        thumbnailPath: THUMBNAIL_PATH,
        formatVersion: FORMAT_VERSION,
      },
      layers: [
        {
          id: options.createId(),
          projectId: id,
          name: options.layerName,
          order: 0,
          visible: true,
          locked: false,
          color: LAYER_LINE_COLOR,
        },
      ],
      strokes: [],
      dimensions: [],
      fills: [],
      solids: [],
      importedAssets: [],
      ...createDefaultPresentation(options.createId),
    }),
  );
}
