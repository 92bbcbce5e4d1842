import { requireOptionalNativeModule } from "expo";

export type DutyAction = "mute" | "offDuty";

export interface DutyService {
  /** Starts the service, or updates its notification's text. Starting throws unless the app is on screen. */
  show(words: Record<"channel" | "title" | "body" | DutyAction, string>, microphone: boolean): boolean;
  stop(): boolean;
  /** This is also true while the phone is ringing. */
  isInCall(): boolean;
  addListener(event: "action", listener: (event: { name: DutyAction }) => void): { remove(): void };
}

/** This is Android's foreground service, from modules/duty-service. Other platforms have none. */
export const dutyService = requireOptionalNativeModule<DutyService>("DutyService");
