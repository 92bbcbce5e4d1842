import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { Shelf } from "../shelf";
import { createOutput } from "./output";
import { createReceiver } from "./receiver";
import { createTalkButton } from "./talk-button";
import { createTransmitter } from "./transmitter";

export async function openTalk(core: Core, groups: Groups, _recordings: Shelf) {
  const { audio } = core.ports;
  const [encoder, decoder] = await Promise.all([audio.codec.openEncoder(), audio.codec.openDecoder()]);
  const output = createOutput(core.clock, audio);
  const receiver = createReceiver(core, groups, output, decoder);
  const transmitter = createTransmitter(core, output, encoder);
  const button = createTalkButton(core, groups, transmitter, receiver);
  const stopWatchingSpeaker = audio.speaker.watchBlocked(receiver.setBlocked);

  return {
    button,
    transmitter,
    receiver,
    incomingLevel: output.level,
    close() {
      stopWatchingSpeaker();
      button.stop();
      receiver.hush();
    },
  };
}
