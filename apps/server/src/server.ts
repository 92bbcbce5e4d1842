import { type Clock, stoppableClock, systemClock } from "@pushtalk/protocol";
import { keepReminding } from "./announcements/reminders";
import { openBackupDoor } from "./backup/door";
import { createExports } from "./chat/export";
import { createPeers } from "./cluster/peers";
import { createRecovery } from "./cluster/recovery";
import { connectRedis } from "./cluster/redis";
import { createRedisStore } from "./cluster/redis-store";
import { joinSharedTime, keepSharingTime } from "./cluster/shared-time";
import type { Context, Core } from "./context";
import { openDatabase } from "./db/database";
import { createApp } from "./http/app";
import { clientAddressOf } from "./http/client-address";
import { createFixWriter } from "./location/fix-writer";
import { createLog } from "./log";
import { createMailQueue } from "./mail/queue";
import { createAccessKeeper } from "./realtime/access";
import { acceptSockets } from "./realtime/connections";
import { fanOutNatively } from "./realtime/fan-out";
import { createMemoryStore } from "./realtime/live-store";
import { createPresence } from "./realtime/presence";
import { createSocketServer, SOCKET_PATH } from "./realtime/socket-server";
import type { Settings } from "./settings";
import { createFloors } from "./talk/floors";
import { createHearings } from "./talk/hearings";
import { createHeldAudio } from "./talk/held-audio";
import { keepSavingClockReadings, resumeSteadyClock, saveClockReading } from "./time/readings";
import { createSteadyClock } from "./time/steady-clock";
import { answeredWithin } from "./timers";

const IDLE_CONNECTION_SEC = 60;
const DRAIN_MS = 5_000;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

function createContext(core: Core, publicUrl: string): Context {
  const heldAudio = createHeldAudio(core);
  return {
    ...core,
    access: createAccessKeeper(core),
    presence: createPresence(core),
    floors: createFloors(core, heldAudio),
    heldAudio,
    hearings: createHearings(core),
    fixWriter: createFixWriter(core),
    exports: createExports(core),
    mail: createMailQueue(core, publicUrl),
    publishedHere: new Set(),
  };
}

export async function startServer(settings: Settings, baseClock: Clock = systemClock) {
  // Closed in reverse order: on a failed start here, and otherwise by `stop`.
  await using parts = new AsyncDisposableStack();
  const log = createLog(settings.logLevel);
  const { db } = parts.adopt(await openDatabase(settings.database), (database) => database.close());
  if (settings.database.kind === "embedded") parts.defer(await openBackupDoor(db, settings.dataDir));
  const redis = settings.redisUrl
    ? parts.adopt(await connectRedis(settings.redisUrl, log), ({ close }) => close())
    : undefined;
  const clock = parts.adopt(stoppableClock(baseClock), ({ stop }) => stop());

  const { io, engine, websocket } = createSocketServer(redis?.adapter);
  const steady = createSteadyClock(clock);
  let onLateAnswer = () => {};
  const store = redis
    ? createRedisStore(redis.commands, steady, () => onLateAnswer())
    : createMemoryStore({ clock, log });
  if (!redis || !(await joinSharedTime({ store }))) await resumeSteadyClock({ db, clock, steady });
  if (redis) await keepSharingTime({ clock, log, steady, store });
  const app = createApp(settings.webDir);

  const listener = Bun.serve({
    hostname: settings.host,
    port: settings.port,
    tls: settings.tls,
    idleTimeout: IDLE_CONNECTION_SEC,
    development: false,
    websocket,
    routes: { [SOCKET_PATH]: (request, server) => engine.handleRequest(request, server) },
    fetch(request, server): Response | Promise<Response> {
      const peer = server.requestIP(request)?.address ?? "";
      return app.fetch(request, {
        context,
        address: clientAddressOf(peer, request.headers.get("X-Forwarded-For"), settings.trustedProxies),
      });
    },
  });
  fanOutNatively(io, listener);
  const port = Number(listener.port);
  const url = settings.publicUrl ?? `${listener.url.protocol}//localhost:${port}`;

  const context = createContext(
    { settings, db, clock, steady, log, io, store, peers: createPeers(io, redis !== undefined) },
    url,
  );
  acceptSockets(context);
  keepReminding(context);
  keepSavingClockReadings(context);
  const recovery = createRecovery(context);
  onLateAnswer = recovery.fromLateAnswer;
  redis?.onReturn(recovery.fromOutage);

  parts.defer(context.mail.close);
  // Sockets close first, so that their clients move to another node while requests under way here finish.
  parts.defer(async () => {
    const drained = listener.stop();
    engine.close();
    const leaving = Promise.allSettled([
      drained,
      context.presence.withdraw(),
      context.floors.handOver(),
      saveClockReading(context),
    ]);
    await answeredWithin(DRAIN_MS, leaving).catch(() => {});
    await listener.stop(true);
  });

  const running = parts.move();
  return { url, port, context, stop: () => running.disposeAsync() };
}
