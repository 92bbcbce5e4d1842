import { type ErrorDetail, isKnown, talkEndReasonSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useErrorText } from "@/i18n/useErrorText";

/** Says why a talk, or the rest of it, will never go out. With no refusal, it ran out of time. */
export function useWhyNotSent() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (refusal: ErrorDetail | null) => {
    if (!refusal || refusal.code === "late") return t("speaking.tooLate");
    const { code, reason } = refusal;
    if (code === "busy") return t("speaking.wasBusy");
    if (!reason) return errorText(refusal);
    if (!isKnown(talkEndReasonSchema, reason)) return t("talk.cut_unknown");
    return t(`talk.cut_${reason === "released" || reason === "silence" ? "link_lost" : reason}`);
  };
}
