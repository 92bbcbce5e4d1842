import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** A browser talks to the server that served it. On a phone the user types the address. */
export const fixedServerAddress = Platform.OS === "web" ? window.location.origin : undefined;

/** The address is saved as it was last typed, so that it is still there after a logout. */
export const useTypedServer = create(
  persist(() => ({ address: "" }), { name: "pushtalk.server", storage: createJSONStorage(() => AsyncStorage) }),
);

/** A release on a phone requires https. In a browser the server has already chosen the scheme, so any is accepted. */
const isSafe = (address: string) => !address.startsWith("http:") || __DEV__ || !!fixedServerAddress;

/** Takes an address as people type or paste it, and gives its origin. Without a scheme it means https. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((address) => (address.includes("://") ? address : `https://${address}`))
  .regex(/^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/\S*)?$/, "server_invalid")
  .refine(isSafe, "server_insecure")
  .overwrite((address) => address.split("/").slice(0, 3).join("/"));
