import { z } from "zod";

/** Goes up by one with each release that changes the wire. The first release was 1. */
export const PROTOCOL_VERSION = 2;

export const serverInfoSchema = z
  .object({ version: z.string().describe("The release"), protocol: z.int().describe("The protocol that it speaks") })
  .meta({ id: "ServerInfo" });
