import { lazy, Suspense } from "react";
import { Loading } from "@/ui";
import { MarkerList } from "./MarkerList";
import type { CanvasProps } from "./types";

// A page that went offline before it ever showed a map cannot fetch Leaflet.
const Canvas = lazy(() =>
  import("./LeafletMap").then(
    ({ LeafletMap }) => ({ default: LeafletMap }),
    () => ({ default: MarkerList }),
  ),
);

export function MapCanvas(props: CanvasProps) {
  return (
    <Suspense fallback={<Loading />}>
      <Canvas {...props} />
    </Suspense>
  );
}
