import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { StatusIcon, StatusView } from "@/components/status-view";
import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";

export function ImportFailure({ error, onPickFiles }: { error: unknown; onPickFiles: () => void }) {
  const { t } = useTranslation();
  const message = describeError(error, t);
  const code = error instanceof ExpectedError ? String(error.code) : null;
  const hasAdvice = code === "package-too-new" || code === "package-unreadable";
  return (
    <StatusView
      picture={<StatusIcon name="file-alert-outline" isNegative />}
      title={hasAdvice ? message : t("projects.import.failed")}
      description={hasAdvice ? t(`projects.import.advice.${code}`) : message}
    >
      <ActionButton label={t("projects.import.chooseAnother")} onPress={onPickFiles} />
    </StatusView>
  );
}
