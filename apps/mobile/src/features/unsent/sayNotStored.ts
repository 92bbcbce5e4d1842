import { i18n } from "@/i18n";
import { showToast } from "@/ui";

/** For the `catch` of a switch or a tap. The queue takes everything else from there, and only a full device refuses it. */
export const sayNotStored = () => showToast(i18n.t("unsent.notStored"));
