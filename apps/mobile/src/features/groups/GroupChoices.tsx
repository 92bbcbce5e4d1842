import { type AudioQuality, audioQualitySchema, GPS_INTERVALS_SEC, type GpsIntervalSec } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/i18n/useFormat";
import { Choice } from "@/ui";

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GpsIntervalChoice(props: ChoiceProps<GpsIntervalSec>) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const options = GPS_INTERVALS_SEC.map((value) => ({ value, label: duration(value) }));
  return <Choice label={t("groups.gpsInterval")} hint={t("groups.gpsIntervalHint")} options={options} {...props} />;
}

export function AudioQualityChoice(props: ChoiceProps<AudioQuality>) {
  const { t } = useTranslation();
  const options = audioQualitySchema.options.map((value) => ({ value, label: t(`groups.quality_${value}`) }));
  return <Choice label={t("groups.audioQuality")} hint={t("groups.audioQualityHint")} options={options} {...props} />;
}
