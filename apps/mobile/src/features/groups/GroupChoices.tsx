import { type AudioQuality, audioQualitySchema, GPS_INTERVALS_SEC, type GpsIntervalSec } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/i18n/useFormat";
import { Choice } from "@/ui";

interface ChoiceProps<Value> {
  /** A newer server may have one that is not among the choices. */
  value: string | number;
  onChange: (value: Value) => void;
}

interface GroupChoiceProps<Value> extends ChoiceProps<Value> {
  label: string;
  hint: string;
  options: { value: Value; label: string }[];
}

function GroupChoice<Value extends string | number>({ value, hint, ...choice }: GroupChoiceProps<Value>) {
  const { t } = useTranslation();
  const chosen = choice.options.find((option) => option.value === value);
  return <Choice {...choice} value={chosen?.value} hint={chosen ? hint : t("common.updateToSee")} />;
}

export function GpsIntervalChoice(props: ChoiceProps<GpsIntervalSec>) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const options = GPS_INTERVALS_SEC.map((value) => ({ value, label: duration(value) }));
  return (
    <GroupChoice label={t("groups.gpsInterval")} hint={t("groups.gpsIntervalHint")} options={options} {...props} />
  );
}

export function AudioQualityChoice(props: ChoiceProps<AudioQuality>) {
  const { t } = useTranslation();
  const options = audioQualitySchema.options.map((value) => ({ value, label: t(`groups.quality_${value}`) }));
  return (
    <GroupChoice label={t("groups.audioQuality")} hint={t("groups.audioQualityHint")} options={options} {...props} />
  );
}
