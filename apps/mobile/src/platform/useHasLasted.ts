import { useEffect, useState } from "react";

/** Says whether a condition has held for this long without a break, so that a passing state does not flash. */
export function useHasLasted(holds: boolean, forMs: number) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!holds) return;
    const timer = setTimeout(() => setHasLasted(true), forMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [holds, forMs]);
  return holds && hasLasted;
}
