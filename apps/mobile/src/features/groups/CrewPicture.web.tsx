import type { AnimationItem } from "lottie-web";
import { useEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import crew from "./crew.json";

/** The animation player is a separate file on our server, so that only someone who has no group downloads it. */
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
      // If the picture cannot be fetched, the text below it is enough.
      () => {},
    );
    return () => {
      wanted = false;
      animation?.destroy();
    };
  }, [still]);

  return <div ref={frame} style={{ width: crew.w, height: crew.h }} />;
}
