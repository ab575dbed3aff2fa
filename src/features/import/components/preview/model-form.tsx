import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ChipGroup } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { FieldGroup } from "@/components/field";
import { Notice } from "@/components/notice";
import { paintModelPreview } from "@/display-list/picture/paint-model-preview";
import type { Picture } from "@/display-list/picture/types";
import { runInTimeSlices, TaskCancelledError } from "@/formats/time-slices";
import { getBounds3Size, transformBounds3 } from "@/geometry/bounds3";
import { scaleVector3 } from "@/geometry/vector3";
import { describeError } from "@/i18n/describe-error";
import { suggestModelUnitScale, UP_AXIS_MATRICES, type UpAxis } from "@/model/model-placement";
import type { ParsedModel } from "@/model/parsed-model";
import type { ProjectUnit } from "@/model/units";
import type { ModelSource } from "@/persistence/import-source";

import { useSizeFormat } from "../../hooks/use-size-format";
import { UnitField } from "../unit-field";
import { ValueRow } from "../value-row";
import {
  ConfirmButton,
  PREVIEW_MARGIN,
  PREVIEW_SIZE,
  type PreviewFormProps,
  PreviewFrame,
  PreviewPicture,
} from "./preview-frame";

const PIXELS_PER_POINT = 2;
const RASTER_SIZE = {
  width: PREVIEW_SIZE.width * PIXELS_PER_POINT,
  height: PREVIEW_SIZE.height * PIXELS_PER_POINT,
};

function ModelPreview({ model, upAxis }: { model: ParsedModel; upAxis: UpAxis }) {
  const colors = useColors();
  const [picture, setPicture] = useState<Picture | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const margin = PREVIEW_MARGIN * PIXELS_PER_POINT;
    const task = paintModelPreview(model, UP_AXIS_MATRICES[upAxis], RASTER_SIZE, margin);
    runInTimeSlices(task, { signal: controller.signal }).then(setPicture, (error) => {
      if (!(error instanceof TaskCancelledError)) throw error;
    });
    return () => controller.abort();
  }, [model, upAxis]);

  return (
    <PreviewFrame>
      {picture ? (
        <PreviewPicture picture={picture} size={RASTER_SIZE} />
      ) : (
        <ActivityIndicator color={colors.mutedForeground} />
      )}
    </PreviewFrame>
  );
}

interface ModelFormProps extends PreviewFormProps<ModelSource> {
  unit: ProjectUnit;
  onPickFiles: () => void;
}

/** Names the material libraries and textures that were not supplied, or that were refused. */
function ResourceNotices({ source, onPickFiles }: Pick<ModelFormProps, "source" | "onPickFiles">) {
  const { t } = useTranslation();
  const { missingFileNames, textureErrors } = source.model;
  const names = missingFileNames.filter((name) => !textureErrors?.has(name)).join(", ");
  return (
    <>
      {names !== "" && source.type === "obj" && (
        <Notice
          tone="warning"
          message={t("importing.missingFiles", { names })}
          action={{ label: t("importing.chooseAgain"), onPress: onPickFiles }}
        />
      )}
      {names !== "" && source.type === "usdz" && (
        <Notice tone="warning" message={t("importing.missingTextures", { names })} />
      )}
      {Array.from(textureErrors ?? [], ([name, error]) => (
        <Notice key={name} tone="warning" message={`${name}: ${describeError(error, t)}`} />
      ))}
    </>
  );
}

export function ModelForm({ source, unit, confirmLabel, onConfirm, onPickFiles }: ModelFormProps) {
  const { t } = useTranslation();
  const { model } = source;
  const formatSize = useSizeFormat(unit);
  const [unitScale, setUnitScale] = useState(() => suggestModelUnitScale(model));
  const [upAxis, setUpAxis] = useState<UpAxis>("y");
  const fileSize = getBounds3Size(transformBounds3(UP_AXIS_MATRICES[upAxis], model.bounds));
  return (
    <>
      <ModelPreview model={model} upAxis={upAxis} />
      <ValueRow
        label={t("importing.modelSize")}
        value={formatSize(scaleVector3(fileSize, unitScale))}
      />
      <ResourceNotices source={source} onPickFiles={onPickFiles} />
      <UnitField unitScale={unitScale} onChange={setUnitScale} />
      <FieldGroup label={t("importing.upAxis")}>
        <ChipGroup<UpAxis>
          options={[
            // The USDZ parser has already turned the file's stated up axis to Y.
            { value: "y", label: t(`importing.upAxes.${source.type === "usdz" ? "stated" : "y"}`) },
            { value: "z", label: t("importing.upAxes.z") },
          ]}
          value={upAxis}
          onChange={setUpAxis}
        />
      </FieldGroup>
      <ConfirmButton
        label={confirmLabel}
        onPress={() => onConfirm({ ...source, unitScale, upAxis })}
      />
    </>
  );
}
