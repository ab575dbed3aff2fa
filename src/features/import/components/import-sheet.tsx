import { useTranslation } from "react-i18next";

import { BusyOverlay } from "@/components/busy-overlay";
import { Sheet } from "@/components/sheet";
import { useSettings } from "@/features/app-shell/app-context";
import type { ProjectUnit } from "@/model/units";
import type { ImportSource } from "@/persistence/import-source";
import type { ImportRequest } from "@/store/import-commands";

import { DestinationList } from "./destination-list";
import { ImportFailure } from "./import-failure";
import { ImportProgress } from "./import-progress";
import { ImportStart } from "./import-start";
import { DrawingForm } from "./preview/drawing-form";
import { ImageForm } from "./preview/image-form";
import { ModelForm } from "./preview/model-form";
import { SkippedReport } from "./skipped-report";
import type { ImportFlow } from "../hooks/use-import-flow";

interface ImportSheetProps {
  flow: ImportFlow;
  /** Undefined on the Projects tab. */
  openProject?: { id: string; unit: ProjectUnit; activeLayerName: string };
  /** A null `projectId` stands for a new project. */
  onImport: (request: ImportRequest, projectId: string | null) => void;
}

/** Shows the current step of `flow`, and nothing while it is closed. */
export function ImportSheet({ flow, openProject, onImport }: ImportSheetProps) {
  const { t } = useTranslation();
  const defaultUnit = useSettings((settings) => settings.defaultUnit);
  const { state, pickFiles, closeSheet } = flow;
  if (state.step === "closed") return null;
  if (state.step === "storing") return <BusyOverlay label={t("projects.progress.importing")} />;

  function renderPreview(source: ImportSource, isIncoming: boolean) {
    const unit = openProject?.unit ?? defaultUnit;
    const confirmation = isIncoming
      ? { confirmLabel: t("importing.chooseProject"), onConfirm: flow.askForDestination }
      : {
          confirmLabel: t(
            openProject ? `importing.place.${source.kind}` : "importing.startProject",
          ),
          onConfirm: (request: ImportRequest) => onImport(request, openProject?.id ?? null),
        };
    switch (source.kind) {
      case "drawing":
        return <DrawingForm source={source} unit={unit} {...confirmation} />;
      case "model":
        return <ModelForm source={source} unit={unit} onPickFiles={pickFiles} {...confirmation} />;
      case "image":
        return <ImageForm source={source} {...confirmation} />;
    }
  }

  function renderStep() {
    switch (state.step) {
      case "start":
        return <ImportStart layerName={openProject?.activeLayerName} onPickFiles={pickFiles} />;
      case "reading":
        return <ImportProgress fraction={state.fraction} onCancel={closeSheet} />;
      case "preview":
        return renderPreview(state.source, state.isIncoming);
      case "destination":
        return (
          <DestinationList
            openProjectId={openProject?.id}
            onSelect={(projectId) => onImport(state.request, projectId)}
          />
        );
      case "report":
        return <SkippedReport skippedCounts={state.skippedCounts} onDone={closeSheet} />;
      case "failed":
        return <ImportFailure error={state.error} onPickFiles={pickFiles} />;
    }
  }

  return (
    <Sheet
      title={state.fileName ?? t("common.import")}
      isDismissible={flow.isIdle}
      onClose={closeSheet}
    >
      {renderStep()}
    </Sheet>
  );
}
