import type { SessionId, Talk } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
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

export async function openTalk(context: AccountContext, groups: Groups, recordings: JsonStorage) {
  const { connection, userData, ports } = context;
  const codec = createCodec(context);
  const [archive, savedPreferences] = await Promise.all([
    openArchive(context, recordings),
    userData.read("talk", preferencesSchema),
  ]);
  const preferences = createStore(() => savedPreferences ?? preferencesSchema.parse({}));
  preferences.subscribe((chosen) => userData.writeInBackground("talk", chosen));

  const output = createOutput(context.clock, ports.audio);
  const receiver = createReceiver(context, groups, output, codec);
  const transmitter = createTransmitter(context, output, codec);
  const button = createTalkButton(context, groups, transmitter, receiver, preferences);
  const log = createTalkLog(context, groups, archive, receiver, transmitter);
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
    broadcast: createBroadcastListening(context, groups, receiver),
    unheard: watchForUnheard(context, transmitter, log, output),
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
