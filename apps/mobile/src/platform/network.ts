import NetInfo from "@react-native-community/netinfo";

// By default NetInfo probes a Google address. The socket's heartbeat already says whether we are online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or changes its network, but not for a change of signal strength. */
export function watchNetwork(onChange: () => void) {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last && network !== last) onChange();
    last = network;
  });
}
