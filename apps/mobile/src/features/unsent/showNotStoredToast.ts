import { i18n } from "@/i18n";
import { showToast } from "@/ui";

/** Tells the user that an action could not be queued, which happens only when the device's storage is full. */
export const showNotStoredToast = () => showToast(i18n.t("unsent.notStored"));
