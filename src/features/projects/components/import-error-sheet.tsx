import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { Sheet } from "@/components/sheet";
import { StatusIcon, StatusView } from "@/components/status-view";
import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";

interface ImportErrorSheetProps {
  error: unknown;
  /** Undefined when the picker itself failed. */
  fileName?: string;
  onPickFile: () => void;
  onClose: () => void;
}

export function ImportErrorSheet({ error, fileName, onPickFile, onClose }: ImportErrorSheetProps) {
  const { t } = useTranslation();
  const message = describeError(error, t);
  const code = error instanceof ExpectedError ? String(error.code) : null;
  const hasAdvice = code === "package-too-new" || code === "package-unreadable";
  return (
    <Sheet title={fileName ?? t("common.import")} onClose={onClose}>
      <StatusView
        picture={<StatusIcon name="file-alert-outline" isNegative />}
        title={hasAdvice ? message : t("projects.import.failed")}
        description={hasAdvice ? t(`projects.import.advice.${code}`) : message}
      >
        <ActionButton label={t("projects.import.chooseAnother")} onPress={onPickFile} />
      </StatusView>
    </Sheet>
  );
}
