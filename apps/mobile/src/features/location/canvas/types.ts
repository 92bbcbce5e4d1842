import type { UserId } from "@pushtalk/protocol";

/** One member's marker, worded for the reader. */
export interface Pin {
  userId: UserId;
  lat: number;
  lng: number;
  headingDeg: number | null;
  name: string;
  age: string;
  stale: boolean;
}

/** Each new object moves the map once. */
export type Focus = Pick<Pin, "userId" | "lat" | "lng">;

export interface CanvasProps {
  pins: Pin[];
  focus: Focus | undefined;
}
