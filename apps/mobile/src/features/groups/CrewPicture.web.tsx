import type { AnimationItem } from "lottie-web";
import { useEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import crew from "./crew.json";

/** The player is a file of its own on our server, fetched only by someone who has no group. */
export function CrewPicture() {
  const still = useReducedMotion();
  const frame = useRef<HTMLDivElement>(null);

  useEffect(() => {
    let animation: AnimationItem | undefined;
    let wanted = true;
    import("lottie-web/build/player/lottie_light").then(
      ({ default: lottie }) => {
        if (!wanted || !frame.current) return;
        animation = lottie.loadAnimation({ container: frame.current, animationData: crew, loop: false });
        if (still) animation.goToAndStop(crew.op - 1, true);
      },
      // Offline, the words below it say enough.
      () => {},
    );
    return () => {
      wanted = false;
      animation?.destroy();
    };
  }, [still]);

  return <div ref={frame} style={{ width: crew.w, height: crew.h }} />;
}
