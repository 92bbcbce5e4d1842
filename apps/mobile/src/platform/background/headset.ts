import { PlaybackNotificationManager as Player } from "react-native-audio-api";
import { keepAudioExclusive } from "../audio/audioFocus";

/** A headset's button goes to the phone's current media player, so the app poses as a paused one. */
export async function takeHeadsetButton(title: string, artist: string) {
  await keepAudioExclusive(true);
  await Player.show({ title, artist, state: "paused" });
  await Player.enableControl("play", true);
  await Player.enableControl("pause", true);
}

export async function releaseHeadsetButton() {
  await Player.hide();
  await keepAudioExclusive(false);
}

/** A press arrives as either play or pause, and the system never reports the release. */
export function watchHeadsetButton(onPress: () => void) {
  Player.addEventListener("playbackNotificationPlay", onPress);
  Player.addEventListener("playbackNotificationPause", onPress);
}
