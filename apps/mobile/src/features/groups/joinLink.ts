import { groupCodeSchema } from "@pushtalk/protocol";

const JOIN_LINK = /^(?:pushtalk:\/\/join\/|https?:\/\/[^/]+\/\?(?:[^#]*&)?join=)([^/?&#]*)/i;

export const joinLinks = (serverUrl: string, code: string) => ({
  appLink: `pushtalk://join/${code}`,
  browserLink: `${serverUrl}/?join=${code}`,
});

/** Returns the group code from an app link or a web link, if the code is well formed. */
export const codeIn = (link: string) => groupCodeSchema.safeParse(JOIN_LINK.exec(link)?.[1]).data;
