import { durationOf } from "./samples";
import { retime } from "./retime";

export const trimPauses = (frames: Float32Array[]) => frames;

/** Shortens speech at its own pitch, and holds no samples back. */
export function createSpeedUp() {
  return (samples: Float32Array, speed: number) => {
    const wantedMs = durationOf(samples) / speed;
    let shortened = samples;
    for (let splices = 0; splices < 4; splices++) shortened = retime([shortened], durationOf(shortened) - wantedMs);
    return shortened;
  };
}
