import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUnmountEffect } from "@/components/use-unmount-effect";
import { useApp } from "@/features/app-shell/app-context";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import type { Project } from "@/model/schemas/project";
import { deleteTemporaryEntry } from "@/persistence/file-operations";
import {
  type ImportSource,
  isPackageSelection,
  readImportSource,
} from "@/persistence/import-source";
import { receiveIncomingFile } from "@/persistence/incoming-file";
import type { PickedFile } from "@/services/services";
import type { ImportRequest } from "@/store/import-commands";

export type ImportState = { readonly fileName?: string } & (
  | { readonly step: "closed" | "start" | "storing" }
  /** `fraction` is null while the progress is unknown. */
  | { readonly step: "reading"; readonly fraction: number | null }
  /** `isIncoming` is true for a file that another app opened. */
  | { readonly step: "preview"; readonly source: ImportSource; readonly isIncoming: boolean }
  | { readonly step: "destination"; readonly request: ImportRequest }
  | { readonly step: "report"; readonly skippedCounts: ParsedDrawing["skippedCounts"] }
  | { readonly step: "failed"; readonly error: unknown }
);

export const CLOSED_STATE: ImportState = { step: "closed" };

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The steps of the Import sheet. A package has no preview: it becomes a project at once. */
export function useImportFlow(onPackageImported: (project: Project) => Promise<void> | void) {
  const { t } = useTranslation();
  const { services, projectPackages } = useApp();
  const { fileSystem } = services;
  const [state, setState] = useState<ImportState>(CLOSED_STATE);
  const readController = useRef<AbortController>(null);
  useUnmountEffect(() => readController.current?.abort());

  const imageUri =
    state.step === "preview" && state.source.kind === "image" && state.source.cacheUri;
  useEffect(() => {
    if (imageUri) return () => void deleteTemporaryEntry(fileSystem, imageUri);
  }, [fileSystem, imageUri]);

  /** Returns the signal that closing the sheet aborts. */
  function beginReading(): AbortSignal {
    readController.current?.abort();
    readController.current = new AbortController();
    setState({ step: "reading", fraction: null });
    return readController.current.signal;
  }

  async function readFiles(files: PickedFile[], signal: AbortSignal, isIncoming: boolean) {
    const fileName = files.length === 1 ? files[0].name : undefined;
    const temporaryUris = files.map((file) => file.uri);
    const showState = (nextState: ImportState) => {
      if (!signal.aborted) setState({ fileName, ...nextState });
    };
    const onProgress = (fraction: number | null) => showState({ step: "reading", fraction });
    try {
      onProgress(null);
      if (!(await isPackageSelection(services, files))) {
        const source = await readImportSource(services, files, { signal, onProgress });
        if (signal.aborted && source.kind === "image") temporaryUris.push(source.cacheUri);
        showState({ step: "preview", fileName: source.fileName, source, isIncoming });
      } else {
        const project = await projectPackages.importPackage(files[0].uri, { signal, onProgress });
        await onPackageImported(project);
        showState(CLOSED_STATE);
      }
    } catch (error) {
      showState({ step: "failed", error });
    }
    await Promise.all(temporaryUris.map((uri) => deleteTemporaryEntry(fileSystem, uri)));
  }

  async function pickFiles() {
    try {
      const files = await services.documentPicker.pickFiles({ multiple: true });
      if (files.length > 0) await readFiles(files, beginReading(), false);
    } catch (error) {
      setState({ step: "failed", error });
    }
  }

  async function openIncomingFile(url: string) {
    const signal = beginReading();
    try {
      const file = await receiveIncomingFile(services, url, t("importing.unnamedFile"));
      await readFiles([file], signal, true);
    } catch (error) {
      setState({ step: "failed", error });
    }
  }

  /** Shows progress during `task`, and then the state that it resolves to, or its failure. */
  async function runStoringTask(fileName: string, task: () => Promise<ImportState | void>) {
    setState({ step: "storing", fileName });
    try {
      setState({ fileName, ...((await task()) ?? CLOSED_STATE) });
    } catch (error) {
      setState({ step: "failed", fileName, error });
    }
  }

  return {
    state,
    /** True while the sheet holds no file, so that another can take it. */
    isIdle: ["closed", "start", "report", "failed"].includes(state.step),
    pickFiles,
    openIncomingFile,
    runStoringTask,
    openSheet: () => setState({ step: "start" }),
    askForDestination: (request: ImportRequest) =>
      setState({ step: "destination", fileName: request.fileName, request }),
    closeSheet() {
      readController.current?.abort();
      setState(CLOSED_STATE);
    },
  };
}
