import { createAlarm, type GroupId, newFixSchema, toIsoTime } from "@pushtalk/protocol";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";
import type { LocationPermission, Position, TrackingPlan } from "../ports";
import type { Profile } from "../auth/profile";
import { isDue, type Place, reportIntervalMs } from "./due";
import { queueFixes } from "./fix-queue";
import type { ReporterRole } from "./reporter";

/** After this many intervals without a position, the permission may have been withdrawn. */
const SILENT_INTERVALS = 2;

interface TrackerState {
  /** This is null until the device has been asked. */
  permission: LocationPermission | null;
  /** This is the device's last position while it was tracking. */
  here: Place | null;
}

const isAllowed = (permission: LocationPermission | null) => permission === "always" || permission === "foreground";

/**
 * Reports the device's position to each group that the user shares with, at that group's interval. It goes on while
 * another device is the reporter, which is how it takes over from one that has died.
 */
export function createTracker(context: AccountContext, groups: Groups, profile: Profile, reporter: ReporterRole) {
  const { ports, clock, app, duty } = context;
  const queue = queueFixes(context);
  const store = createStore<TrackerState>(() => ({ permission: null, here: null }));
  const lastReported = new Map<GroupId, Place & { at: number }>();
  const oneAtATime = pLimit(1);
  const silence = createAlarm(clock);
  let appliedPlanKey: string | undefined;
  let closed = false;

  const sharing = () => groups.store.getState().list.filter((group) => group.sharingLocation);
  // A group is skipped until the server knows that sharing is on. The server would drop the fix, and a device that is
  // not moving would send no other for a minute.
  const receiving = () => sharing().filter(({ id }) => !groups.isSwitchUnsent(id, "sharingLocation"));
  const isSavingBattery = () => profile.store.getState().user.batterySaver;

  const mayReport = () => duty.isOn() && isAllowed(store.getState().permission);

  function watchForSilence() {
    const plan = wantedPlan();
    if (plan) silence.set(SILENT_INTERVALS * plan.intervalMs, () => void checkPermission().then(watchForSilence));
    else silence.clear();
  }

  async function report(position: Position) {
    watchForSilence();
    // The fix is dated by the device's clock and not by GPS, because that is the clock whose error is measured against
    // the server's.
    const fix = newFixSchema.safeParse({
      ...position,
      device: ports.locator.device,
      recordedAt: toIsoTime(clock.now()),
    }).data;
    if (!fix || closed || !mayReport()) return;
    const here = { lat: fix.lat, lng: fix.lng };
    store.setState({ here });
    const due = receiving().filter(({ id, gpsIntervalSec }) => {
      const last = lastReported.get(id);
      // Wall time is used, because elapsed time may stand still while a phone sleeps. If it has gone back, a fix is
      // due.
      return (
        (last && last.at > clock.now()) ||
        isDue(last, here, clock.now(), reportIntervalMs(gpsIntervalSec, isSavingBattery()))
      );
    });
    for (const { id } of due) lastReported.set(id, { ...here, at: clock.now() });
    // A failure to store the fix has been reported already, and the next fix replaces this one.
    if (due.length > 0) await queue.submit(...due.map(({ id }) => ({ ...fix, groupId: id }))).catch(() => {});
  }

  function wantedPlan(): TrackingPlan | undefined {
    const { permission } = store.getState();
    const allowed = permission === "always" || (permission === "foreground" && app.getState().visible);
    if (closed || !duty.isOn() || !allowed || receiving().length === 0) return undefined;
    return {
      intervalMs: reportIntervalMs(Math.min(...receiving().map((group) => group.gpsIntervalSec)), isSavingBattery()),
      accuracy: isSavingBattery() ? "balanced" : "high",
      background: permission === "always",
    };
  }

  function replan() {
    const groupIds = mayReport() ? receiving().map(({ id }) => id) : [];
    if (!closed && store.getState().permission) {
      queue.keepOnlyFor(mayReport() ? sharing().map(({ id }) => id) : []);
      if (!mayReport()) reporter.stopped();
    }
    for (const id of lastReported.keys()) if (!groupIds.includes(id)) lastReported.delete(id);

    const plan = wantedPlan();
    // The key includes the groups, so that tracking restarts and a new group gets its first fix at once.
    const key = JSON.stringify(plan ? [plan, groupIds] : null);
    if (key === appliedPlanKey) return;
    appliedPlanKey = key;
    if (plan) reporter.started();
    watchForSilence();
    oneAtATime(() => (plan ? ports.locator.start(plan, report) : ports.locator.stop())).catch((error: unknown) => {
      appliedPlanKey = undefined;
      ports.reportFailure("location", error);
    });
  }

  async function applyPermission(asking: Promise<LocationPermission>) {
    store.setState({ permission: await asking.catch(() => "denied" as const) });
    replan();
  }

  const checkPermission = () => applyPermission(ports.locator.permission());

  for (const input of [groups.store, profile.store, duty.store])
    input.subscribe(() => store.getState().permission && replan());
  // The permission is checked again, because the user may have changed it in the system's settings.
  const stopWatchingApp = app.subscribe(({ visible }) => (visible ? void checkPermission() : replan()));
  reporter.onFixWanted(() => {
    if (!wantedPlan()) return;
    lastReported.clear();
    appliedPlanKey = undefined;
    replan();
  });
  void checkPermission();

  return {
    store,
    checkPermission,
    requestPermission: () => applyPermission(ports.locator.requestPermission()),
    pauseAll: () => Promise.all(sharing().map(({ id }) => groups.setSwitches(id, { sharingLocation: false }))),

    close() {
      closed = true;
      stopWatchingApp();
      replan();
    },
  };
}
