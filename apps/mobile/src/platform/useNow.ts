import { useEffect, useState } from "react";
import { useAppVisible } from "./useAppVisible";

/** Reads a clock again every `stepMs`, but only while the app is on screen. `read` must be a stable function. */
export function useNow(read: () => number, stepMs: number) {
  const visible = useAppVisible();
  const [now, setNow] = useState(read);
  useEffect(() => {
    if (!visible) return;
    const tick = () => setNow(read());
    tick();
    const timer = setInterval(tick, stepMs);
    return () => clearInterval(timer);
  }, [read, stepMs, visible]);
  return now;
}
