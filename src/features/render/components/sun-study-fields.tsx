import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { SliderField } from "@/components/slider-field";
import { useDateLocale } from "@/features/app-shell/hooks/use-date-locale";
import { useDocumentState } from "@/features/editor/editor-context";
import { updateSunStudy } from "@/model/edits/light-edits";
import { OutOfRangeError } from "@/model/out-of-range-error";
import type { SunStudy } from "@/model/schemas/presentation";
import { getDayOfYear, getMonthAndDay, getStudyDate, STUDY_DAY_COUNT } from "@/model/sun";

const ANGLE_FIELDS = [
  { name: "latitudeDeg", labelKey: "render.sun.latitude", limit: 90 },
  { name: "northAngleDeg", labelKey: "render.sun.northAngle", limit: 360 },
] as const;

function formatHour(hour: number): string {
  const minuteCount = Math.round(hour * 60);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, "0")}`;
}

export function SunStudyFields() {
  const { t } = useTranslation();
  const applyEdit = useDocumentState((state) => state.applyEdit);
  const locale = useDateLocale();
  const study = useDocumentState((state) => state.project.sunStudy);

  function changeStudy(changes: Partial<SunStudy>, gestureKey?: object) {
    applyEdit("sun-study", (project) => updateSunStudy(project, changes), gestureKey);
  }

  function commitAngle({ name, limit }: (typeof ANGLE_FIELDS)[number], degrees: number) {
    if (Math.abs(degrees) > limit) throw new OutOfRangeError(`-${limit}°`, `${limit}°`);
    changeStudy({ [name]: degrees });
  }

  return (
    <>
      <SliderField
        label={t("render.sun.date")}
        value={getDayOfYear(study)}
        valueText={getStudyDate(study).toLocaleDateString(locale, {
          day: "numeric",
          month: "long",
          timeZone: "UTC",
        })}
        minimum={1}
        maximum={STUDY_DAY_COUNT}
        step={1}
        onChange={(dayOfYear, gestureKey) => changeStudy(getMonthAndDay(dayOfYear), gestureKey)}
      />
      <SliderField
        label={t("render.sun.solarTime")}
        value={study.solarHour}
        valueText={formatHour(study.solarHour)}
        minimum={0}
        maximum={24}
        step={0.25}
        onChange={(solarHour, gestureKey) => changeStudy({ solarHour }, gestureKey)}
      />
      <Row>
        {ANGLE_FIELDS.map((field) => (
          <NumberField
            key={field.name}
            label={t(field.labelKey)}
            value={study[field.name]}
            unit="degrees"
            onCommit={(degrees) => commitAngle(field, degrees)}
          />
        ))}
      </Row>
    </>
  );
}
