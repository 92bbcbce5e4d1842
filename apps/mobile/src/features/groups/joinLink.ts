import { groupCodeSchema } from "@pushtalk/protocol";

const JOIN_LINK = /^(?:pushtalk:\/\/join\/|https?:\/\/[^/]+\/\?(?:[^#]*&)?join=)([^/?&#]*)/i;

export const joinLinks = (serverUrl: string, code: string) => ({
  appLink: `pushtalk://join/${code}`,
  browserLink: `${serverUrl}/?join=${code}`,
});

/** The group code in either kind of link, if it has a well-formed one. */
export const codeIn = (link: string) => groupCodeSchema.safeParse(JOIN_LINK.exec(link)?.[1]).data;
