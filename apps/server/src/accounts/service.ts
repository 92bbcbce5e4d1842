import {
  type Credentials,
  type ProfileChange,
  Refusal,
  type Registration,
  type SignedIn,
  type UserId,
  userSchema,
} from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { theRow } from "../db/columns";
import type { Database } from "../db/database";
import { groupIdsOf } from "../groups/queries";
import { reportingEnded } from "../location/reporter";
import { queueMail } from "../mail/queue";
import { forgive, spend } from "../rate-limit";
import { rooms } from "../realtime/rooms";
import { hashPassword, passwordMatches } from "./passwords";
import { logins, type UserRow, users } from "./tables";
import { hashToken, newToken } from "./tokens";

/** The schema keeps only its own fields, and so never the password's hash. */
export const toUser = (row: UserRow) => userSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });

async function openLogin(db: Database, user: UserRow, now: Date): Promise<SignedIn> {
  const { token, tokenHash } = newToken();
  await db.insert(logins).values({ userId: user.id, tokenHash, createdAt: now });
  return { token, user: toUser(user) };
}

export async function findLogin(db: Database, token: string) {
  const [login] = await db
    .select({ loginId: logins.id, user: users })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(eq(logins.tokenHash, hashToken(token)));
  return login;
}

export async function register(context: Context, { password, ...profile }: Registration) {
  const passwordHash = await hashPassword(password);
  const now = new Date(context.clock.now());
  const signedIn = await context.db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal("email_taken", "An account with this email address exists already.");
    await queueMail(tx, "verify", user.email, context.steady.now());
    return openLogin(tx, user, now);
  });
  context.mail.sendSoon();
  return signedIn;
}

/** The user with these credentials, if any. Wrong guesses are limited per account and address. */
export async function checkCredentials(context: Context, { email, password }: Credentials, address: string) {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  // Guesses count against the password that they were aimed at, so a new one starts afresh at every address.
  const guesser = `${hashToken(`${email} ${user?.passwordHash ?? ""}`)}:${address}`;
  await spend(context, "passwordGuesses", guesser);
  if (!(await passwordMatches(password, user?.passwordHash))) return undefined;
  await forgive(context, "passwordGuesses", guesser);
  return user;
}

export async function logIn(context: Context, credentials: Credentials, address: string) {
  const wrong = new Refusal("unauthorized", "Wrong email address or password.");
  const user = await checkCredentials(context, credentials, address);
  if (!user) throw wrong;
  return context.db.transaction(async (tx) => {
    // A reset that lands while the old password is being checked must end this login too.
    const [current] = await tx.select().from(users).where(eq(users.id, user.id)).for("share");
    if (current?.passwordHash !== user.passwordHash) throw wrong;
    return openLogin(tx, current, new Date(context.clock.now()));
  });
}

/** Call after the commit that ended one login, or all. Their sockets close, and their marker and talk go. */
export async function loginsEnded(context: Context, userId: UserId, loginId?: string) {
  const { db, access, floors } = context;
  await access.changed({ userId });
  await reportingEnded(context, userId);
  const marks = loginId ? { loginId } : { speakerId: userId };
  await Promise.all((await groupIdsOf(db, userId)).map((groupId) => floors.evict(groupId, "removed", marks)));
}

export async function logOut(context: Context, loginId: string, user: UserRow) {
  const { db } = context;
  await db.delete(logins).where(eq(logins.id, loginId));
  if (user.pushToken) await db.update(users).set({ pushToken: null }).where(eq(users.id, user.id));
  await loginsEnded(context, user.id, loginId);
}

export async function resendVerification(context: Context, user: UserRow) {
  if (user.emailVerified) return;
  await spend(context, "verificationResends", user.id);
  await queueMail(context.db, "verify", user.email, context.steady.now());
  context.mail.sendSoon();
}

export async function changeProfile({ db, io, access }: Context, user: UserRow, change: ProfileChange) {
  if (Object.keys(change).length === 0) return toUser(user);
  const changed = theRow(await db.update(users).set(change).where(eq(users.id, user.id)).returning());
  if (changed.displayName !== user.displayName) {
    await access.changed({ userId: user.id });
    for (const groupId of await groupIdsOf(db, user.id)) {
      io.to(rooms.channel(groupId)).emit("members.changed", { groupId });
    }
  }
  io.to(rooms.user(user.id)).emit("me.changed");
  return toUser(changed);
}
