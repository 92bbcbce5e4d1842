import type { SessionId, Talk } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { JsonStorage } from "../storage/json-storage";
import { openArchive } from "./archive";
import { createBroadcastListening } from "./broadcast-listening";
import { createCodec } from "./codec";
import { createOutput } from "./output";
import { createReceiver } from "./receiver";
import { createTalkButton } from "./talk-button";
import { createTalkLog } from "./talk-log";
import { createTransmitter } from "./transmitter";
import { watchForUnheard } from "./unheard";

const preferencesSchema = z.object({
  tapToTalk: z.boolean().default(false),
  headsetButton: z.boolean().default(false),
});

export async function openTalk(core: Core, groups: Groups, recordings: JsonStorage) {
  const { connection, userData, ports } = core;
  const codec = createCodec(core);
  const [archive, savedPreferences] = await Promise.all([
    openArchive(core, recordings),
    userData.read("talk", preferencesSchema),
  ]);
  const preferences = createStore(() => savedPreferences ?? preferencesSchema.parse({}));
  preferences.subscribe((chosen) => userData.writeInBackground("talk", chosen));

  const output = createOutput(core.clock, ports.audio);
  const receiver = createReceiver(core, groups, output, codec);
  const transmitter = createTransmitter(core, output, codec);
  const button = createTalkButton(core, groups, transmitter, receiver, preferences);
  const log = createTalkLog(core, groups, archive, receiver, transmitter);
  const stopWatchingSpeaker = ports.audio.speaker.watchBlocked(receiver.setBlocked);

  /** An emergency in a group other than the active one, until the user goes there, leaves it, or dismisses it. */
  const emergencyElsewhere = createStore<{ talk: Talk | null }>(() => ({ talk: null }));
  connection.on("emergency", (talk) => {
    if (talk.groupId === groups.active()?.id) return;
    emergencyElsewhere.setState({ talk });
    output.cue("emergency");
  });
  groups.store.subscribe(({ activeId }) => {
    const groupId = emergencyElsewhere.getState().talk?.groupId;
    if (groupId && (groupId === activeId || !groups.find(groupId))) emergencyElsewhere.setState({ talk: null });
  });

  return {
    codec,
    button,
    transmitter,
    receiver,
    log,
    preferences,
    emergencyElsewhere,
    broadcast: createBroadcastListening(core, groups, receiver),
    unheard: watchForUnheard(core, transmitter, log, output),
    incomingLevel: output.level,

    /** For admins: ends someone else's talk. */
    cutOff: (sessionId: SessionId) => connection.request("ptt.stop", { sessionId }),

    close() {
      stopWatchingSpeaker();
      button.close();
      receiver.stopPlaying();
    },
  };
}
