import LottieView from "lottie-react-native";
import { useReducedMotion } from "react-native-reanimated";
import crew from "./crew.json";

/** Plays once and stays on its last frame. */
export function CrewPicture() {
  const still = useReducedMotion();
  return (
    <LottieView
      source={crew}
      loop={false}
      autoPlay={!still}
      progress={still ? 1 : 0}
      style={{ width: crew.w, height: crew.h }}
    />
  );
}
