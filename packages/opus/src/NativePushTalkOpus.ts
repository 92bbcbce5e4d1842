import { TurboModuleRegistry } from "react-native";
import type { CodegenTypes, TurboModule } from "react-native";

/** React Native's codegen reads this file, and requires both its `Native` prefix and the name `Spec`. */
export interface Spec extends TurboModule {
  createEncoder(): CodegenTypes.Int32;
  resetEncoder(id: CodegenTypes.Int32, bitrateBps: CodegenTypes.Int32): void;
  encode(id: CodegenTypes.Int32, samples: ArrayBuffer): ArrayBuffer;
  createDecoder(): CodegenTypes.Int32;
  resetDecoder(id: CodegenTypes.Int32): void;
  decode(id: CodegenTypes.Int32, frame: ArrayBuffer): ArrayBuffer;
  conceal(id: CodegenTypes.Int32): ArrayBuffer;
}

/** A function, so that importing the package works where the module is not linked, as under jest. */
export function requireOpusModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>("PushTalkOpus");
}
