import { type Clock, stoppableClock, systemClock } from "@pushtalk/protocol";
import { keepReminding } from "./announcements/reminders";
import type { Context, Core } from "./context";
import { openDatabase } from "./db/database";
import { createApp } from "./http/app";
import { createFixWriter } from "./location/fix-writer";
import { createLog } from "./log";
import { createMailQueue } from "./mail/queue";
import { createAccessKeeper } from "./realtime/access";
import { acceptSockets } from "./realtime/connections";
import { createMemoryStore } from "./realtime/live-store";
import { createPresence } from "./realtime/presence";
import { createSocketServer, SOCKET_PATH } from "./realtime/socket-server";
import type { Settings } from "./settings";
import { createFloors } from "./talk/floors";
import { createHearings } from "./talk/hearings";
import { createHeldAudio } from "./talk/held-audio";

const IDLE_CONNECTION_SEC = 60;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(settings: Settings, baseClock: Clock = systemClock) {
  const log = createLog(settings.logLevel);
  const clock = stoppableClock(baseClock);
  const database = await openDatabase(settings.database);
  const { io, engine, websocket } = createSocketServer();
  const core: Core = { settings, db: database.db, clock, log, io, store: createMemoryStore({ clock, log }) };
  const app = createApp(settings.webDir);

  const listener = Bun.serve({
    hostname: settings.host,
    port: settings.port,
    idleTimeout: IDLE_CONNECTION_SEC,
    development: false,
    websocket,
    routes: { [SOCKET_PATH]: (request, server) => engine.handleRequest(request, server) },
    fetch: (request, server): Response | Promise<Response> =>
      app.fetch(request, { context, address: server.requestIP(request)?.address ?? "" }),
  });
  const url = settings.publicUrl ?? `http://localhost:${listener.port}`;

  const heldAudio = createHeldAudio(core);
  const context: Context = {
    ...core,
    access: createAccessKeeper(core),
    presence: createPresence(core),
    floors: createFloors(core, heldAudio),
    heldAudio,
    hearings: createHearings(core),
    fixWriter: createFixWriter(core),
    mail: createMailQueue(core, url),
  };
  acceptSockets(context);
  keepReminding(core);

  return {
    url,
    port: Number(listener.url.port),
    context,
    async stop() {
      clock.stop();
      engine.close();
      await listener.stop(true);
      await context.mail.close();
      await database.close();
    },
  };
}
