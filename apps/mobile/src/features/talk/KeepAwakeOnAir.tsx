import { useKeepAwake } from "expo-keep-awake";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** A screen that locks itself would end the talk. */
export function KeepAwakeOnAir() {
  const talking = useStore(useAccount().talk.transmitter.store, ({ phase }) => phase === "talking");
  return talking && <Awake />;
}

function Awake() {
  useKeepAwake("on-air", { suppressDeactivateWarnings: true });
  return null;
}
