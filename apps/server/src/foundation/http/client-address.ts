import type { BlockList } from "node:net";
import ipaddr from "ipaddr.js";

/** Some proxies add the client's port, and put an IPv6 address in brackets. */
function addressIn(hop: string) {
  const bracketed = /^\[(.*)\](:\d+)?$/.exec(hop)?.[1];
  return bracketed ?? (ipaddr.isValid(hop) ? hop : hop.replace(/:\d+$/, ""));
}

/**
 * Whom a request counts against. Each proxy appends the address that it heard from, so the list is read from its end,
 * and believed only as far as the proxies are ours.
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
  // One IPv6 subscriber has a whole /64.
  return address instanceof ipaddr.IPv6
    ? `${address.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(":")}::/64`
    : address.toString();
}
