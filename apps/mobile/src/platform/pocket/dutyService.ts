import { requireOptionalNativeModule } from "expo";

export type DutyAction = "mute" | "offDuty";

export interface DutyService {
  /** Starts the service, or rewords its notification. Starting throws unless the app is on screen. */
  show(words: Record<"channel" | "title" | "body" | DutyAction, string>, microphone: boolean): boolean;
  stop(): boolean;
  /** Also while the phone rings. */
  isInCall(): boolean;
  addListener(event: "action", listener: (event: { name: DutyAction }) => void): { remove(): void };
}

/** Android's foreground service, from modules/duty-service. Other platforms have none. */
export const dutyService = requireOptionalNativeModule<DutyService>("DutyService");
