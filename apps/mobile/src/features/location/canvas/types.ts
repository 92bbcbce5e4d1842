import type { UserId } from "@pushtalk/protocol";

/** Describes one member's marker, with its text in the reader's language. */
export interface MemberMarker {
  userId: UserId;
  lat: number;
  lng: number;
  headingDeg: number | null;
  name: string;
  age: string;
  stale: boolean;
}

/** The map moves once for each new object, so choosing the same member again centres it again. */
export type Focus = Pick<MemberMarker, "userId" | "lat" | "lng">;

export interface CanvasProps {
  markers: MemberMarker[];
  focus: Focus | undefined;
}
