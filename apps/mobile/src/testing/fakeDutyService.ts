import { AppState, Platform } from "react-native";
import type { DutyService } from "@/platform/background/dutyService";
import { phone } from "./fakeAudioApi";

type Shown = Parameters<DutyService["show"]>;

/** Fakes Android's side of modules/duty-service, with its limits on apps in the background. */
export const android = {
  service: undefined as undefined | { words: Shown[0]; microphone: boolean },
  refusals: 0,
  press: (() => {}) as Parameters<DutyService["addListener"]>[1],
};

const service: DutyService = {
  show(words, microphone) {
    const claimsMore = !android.service || (microphone && !android.service.microphone);
    if (claimsMore && AppState.currentState !== "active") android.refusals++;
    else android.service = { words, microphone };
    return true;
  },
  stop: () => !(android.service = undefined),
  isInCall: () => phone.inCall,
  addListener(_event, listener) {
    android.press = listener;
    return { remove() {} };
  },
};

export const dutyService = Platform.OS === "android" ? service : null;
