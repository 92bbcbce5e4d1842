// Expo comes first: it installs the globals that the WebAssembly codec expects.
import { registerRootComponent } from "expo";
import "@/platform/zodConfig";
import { Root } from "@/Root";

registerRootComponent(Root);
