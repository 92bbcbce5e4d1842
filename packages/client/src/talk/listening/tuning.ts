import type { Cancel } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import type { AccountContext } from "../../context";
import type { Groups } from "../../groups/groups";
import { type Listening, readListening, startListening } from "./listening";

interface TuningEvents {
  /** The device listens to another group, or to none. */
  retuned(): void;
  /** This copy of the app now plays the group's talk, from the positions that the last one stored. */
  tookOver(listening: Listening): void;
}

export type Tuning = Awaited<ReturnType<typeof openTuning>>;

/** Says which group the device listens to, and whether this browser tab is the one that plays it. */
export async function openTuning(context: AccountContext, groups: Groups, isMuted: () => boolean) {
  const { duty, ports, userId } = context;
  const events = createNanoEvents<TuningEvents>();
  const listenedGroupId = () => (duty.isOn() ? groups.active()?.id : undefined);
  const firstId = listenedGroupId();
  let listening = firstId && startListening(context, firstId, isMuted(), await readListening(context, firstId));
  let claim: { granted: boolean; release?: Cancel } | undefined;
  let canPlay = true;

  function release() {
    claim?.release?.();
    claim = undefined;
  }

  function claimPlayback() {
    release();
    const claimed = listening;
    if (!claimed || !canPlay) return;
    const made: typeof claim = (claim = { granted: false });
    const takeOver = () => {
      if (claim !== made) return;
      made.granted = true;
      events.emit("tookOver", claimed);
    };
    const name = `playback ${userId} ${claimed.groupId}`;
    made.release = ports.audio.claimAmongTabs(name, () => void claimed.reload().then(takeOver));
  }

  function retune() {
    const groupId = listenedGroupId();
    if (groupId === listening?.groupId) return;
    listening?.end();
    listening = groupId && startListening(context, groupId, isMuted());
    claimPlayback();
    events.emit("retuned");
  }

  groups.store.subscribe(retune);
  duty.store.subscribe(retune);
  claimPlayback();

  return {
    listening: () => listening,
    playsElsewhere: () => claim?.granted === false,
    /** Only the tab that plays may store positions, since those of any other are out of date. */
    listeningIfPlaying: () => (claim?.granted ? listening : undefined),
    release,
    on: <Event extends keyof TuningEvents>(event: Event, listener: TuningEvents[Event]) => events.on(event, listener),

    /** A tab that cannot play sound leaves the playing to another. */
    setCanPlay(can: boolean) {
      canPlay = can;
      claimPlayback();
    },
  };
}
