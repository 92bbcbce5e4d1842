import { useStore } from "zustand";
import { useAccount } from "@/client";

export function useOnDuty() {
  return useStore(useAccount().duty.store, ({ onDuty }) => onDuty);
}
