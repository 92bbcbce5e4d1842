import { useWindowDimensions } from "react-native";
import { size } from "@/ui";

/** Says whether there is room for the sidebar, the map and the chat side by side. */
export const useWide = () => useWindowDimensions().width >= size.wideScreen;
