import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "@/client";

export function useFailedActions() {
  return useStore(
    useAccount().actions.store,
    useShallow(({ actions }) => actions.filter(({ status }) => status === "failed")),
  );
}
