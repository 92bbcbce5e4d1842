// Expo comes first: it installs the globals that the WebAssembly codec expects.
import { registerRootComponent } from "expo";
import { App } from "@/App";

registerRootComponent(App);
