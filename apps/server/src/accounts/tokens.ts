import { hash, randomBytes } from "node:crypto";

/** Only a token's hash is stored, so a copy of the database opens no account. */
export const hashToken = (token: string) => hash("sha256", token, "base64url");

export function newToken() {
  const token = randomBytes(32).toString("base64url");
  return { token, tokenHash: hashToken(token) };
}
