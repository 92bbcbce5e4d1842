import { type Ref, useImperativeHandle } from "react";
import { View } from "react-native";
import type Library from "react-native-maps";
import type { MapMarkerProps, MapViewProps } from "react-native-maps";

export const PROVIDER_GOOGLE = "google";

export const camera: Pick<Library, "animateCamera" | "fitToCoordinates"> = {
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
};

export default function MapView({ ref, ...props }: MapViewProps & { ref: Ref<typeof camera> }) {
  useImperativeHandle(ref, () => camera);
  return <View testID="google-map" {...props} />;
}

export const Marker = (props: MapMarkerProps) => <View testID="google-marker" {...props} />;
