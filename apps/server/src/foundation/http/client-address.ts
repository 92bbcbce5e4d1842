import type { BlockList } from "node:net";
import ipaddr from "ipaddr.js";

/** Some proxies add the client's port, and put an IPv6 address in brackets. */
function addressIn(hop: string) {
  const bracketed = /^\[(.*)\](:\d+)?$/.exec(hop)?.[1];
  return bracketed ?? (ipaddr.isValid(hop) ? hop : hop.replace(/:\d+$/, ""));
}

/**
 * Returns the address that rate limits count a request against. Each proxy appends its caller's address, so the list is
 * read from its end, and believed only while the proxies are trusted.
 */
export function clientAddressOf(peer: string, forwardedFor: string | null, trustedProxies: BlockList) {
  const hops = forwardedFor?.split(",").map((hop) => addressIn(hop.trim())) ?? [];
  if (!ipaddr.isValid(peer)) return peer;
  let address = ipaddr.process(peer);
  for (
    let hop = hops.pop();
    hop && ipaddr.isValid(hop) && trustedProxies.check(address.toString(), address.kind());
    hop = hops.pop()
  ) {
    address = ipaddr.process(hop);
  }
  // One IPv6 subscriber has a whole /64, so that counts as one address.
  return address instanceof ipaddr.IPv6
    ? `${address.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(":")}::/64`
    : address.toString();
}
