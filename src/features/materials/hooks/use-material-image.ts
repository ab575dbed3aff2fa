import { useApp } from "@/features/app-shell/app-context";
import { useEditor } from "@/features/editor/editor-context";
import { RenderError } from "@/model/render-error";
import { deleteTemporaryEntry } from "@/persistence/file-operations";

const TEXTURE_OPTIONS = { maxSide: 1024, format: "jpeg" } as const;

interface MaterialImage {
  readonly fileName: string;
  readonly texturePath: string;
}

/** Returns a function that adds a picked image to the project. It resolves to null on cancel. */
export function useMaterialImage(): () => Promise<MaterialImage | null> {
  const { context } = useEditor();
  const { services, projectFiles } = useApp();
  const { documentPicker, fileSystem, imageResizer } = services;

  async function readResizedImage(uri: string): Promise<Uint8Array> {
    try {
      const image = await imageResizer.resizeImage(uri, TEXTURE_OPTIONS);
      const bytes = await fileSystem.readBytes(image.uri);
      await deleteTemporaryEntry(fileSystem, image.uri);
      return bytes;
    } catch (cause) {
      throw new RenderError("material-image-unreadable", {}, { cause });
    } finally {
      await deleteTemporaryEntry(fileSystem, uri);
    }
  }

  return async () => {
    const [file] = await documentPicker.pickFiles({ multiple: false });
    if (!file) return null;
    const bytes = await readResizedImage(file.uri);
    const texturePath = await projectFiles.addAsset(context.getProject().id, bytes, "jpg");
    return { fileName: file.name, texturePath };
  };
}
