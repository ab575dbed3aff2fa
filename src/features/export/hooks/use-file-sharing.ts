import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUnmountEffect } from "@/components/use-unmount-effect";
import { useApp } from "@/features/app-shell/app-context";
import { useThumbnailUpdate } from "@/features/canvas-3d/hooks/use-thumbnail-update";
import { useEditor } from "@/features/editor/editor-context";
import type { ExportSource } from "@/formats/export-source";
import { describeError } from "@/i18n/describe-error";
import { PACKAGE_MIME_TYPE } from "@/persistence/project-packages";
import { writeSharedFile } from "@/persistence/shared-files";

import {
  createExportFile,
  type ExchangeFormat,
  type ExportOptions,
  type FileFormat,
} from "../create-export-file";
import { describeMissingCharacters } from "../describe-warnings";

const MIME_TYPES: Record<FileFormat, string> = {
  rjproject: PACKAGE_MIME_TYPE,
  dxf: "image/vnd.dxf",
  pdf: "application/pdf",
  usdz: "model/vnd.usdz+zip",
};

interface WrittenFile {
  readonly uri: string;
  readonly format: FileFormat;
  /** The user accepts it before the file is shared. */
  readonly warning: string | null;
}

type SharingState =
  | { readonly kind: "idle" }
  | { readonly kind: "preparing"; readonly fraction: number }
  | { readonly kind: "confirming"; readonly file: WrittenFile }
  | { readonly kind: "sharing" }
  | { readonly kind: "failed"; readonly message: string };

export type FileSharing = ReturnType<typeof useFileSharing>;

/** Writes a file and hands it to the share sheet. `onShared` is not called after a cancellation. */
export function useFileSharing(source: ExportSource, options: ExportOptions, onShared: () => void) {
  const { t } = useTranslation();
  const { services, projectPackages } = useApp();
  const { readFile, saveNow } = useEditor();
  const updateThumbnail = useThumbnailUpdate();
  const [state, setState] = useState<SharingState>({ kind: "idle" });
  const abortControllerRef = useRef<AbortController>(null);
  useUnmountEffect(() => abortControllerRef.current?.abort());

  const showError = (error: unknown) =>
    setState({ kind: "failed", message: describeError(error, t) });

  function showProgress(fraction: number) {
    setState((current) => (current.kind === "preparing" ? { ...current, fraction } : current));
  }

  async function writePackage(signal: AbortSignal): Promise<WrittenFile> {
    await saveNow();
    await updateThumbnail();
    const uri = await projectPackages.exportPackage(source.project, {
      signal,
      onProgress: showProgress,
    });
    return { uri, format: "rjproject", warning: null };
  }

  async function writeExchangeFile(
    format: ExchangeFormat,
    signal: AbortSignal,
  ): Promise<WrittenFile> {
    const context = {
      bundledAssets: services.bundledAssets,
      readFile,
      signal,
      onProgress: showProgress,
    };
    const { bytes, missingCharacters } = await createExportFile(format, source, options, context);
    const uri = await writeSharedFile(services, source.project.name, format, bytes);
    return { uri, format, warning: describeMissingCharacters(missingCharacters, t) };
  }

  async function shareFile({ uri, format }: WrittenFile) {
    setState({ kind: "sharing" });
    try {
      const result = await services.shareSheet.shareFile(uri, MIME_TYPES[format]);
      setState({ kind: "idle" });
      if (result === "shared") onShared();
    } catch (error) {
      showError(error);
    }
  }

  async function startExport(format: FileFormat) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ kind: "preparing", fraction: 0 });
    try {
      const file = await (format === "rjproject"
        ? writePackage(signal)
        : writeExchangeFile(format, signal));
      if (signal.aborted) return;
      if (file.warning) setState({ kind: "confirming", file });
      else await shareFile(file);
    } catch (error) {
      if (!signal.aborted) showError(error);
    }
  }

  function cancelExport() {
    abortControllerRef.current?.abort();
    setState({ kind: "idle" });
  }

  return { state, startExport, shareFile, cancelExport };
}
