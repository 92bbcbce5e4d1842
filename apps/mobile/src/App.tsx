import type { Client } from "@pushtalk/client";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ClientContext } from "@/client";
import { useNoteJoinLinks } from "@/features/groups/useJoinLinks";
import { i18n } from "@/i18n";
import { Navigation } from "@/navigation/Navigation";
import { useAppVisible } from "@/platform/useAppVisible";
import { ToastHost, useColors } from "@/ui";

export function App({ client }: { client: Client }) {
  const { surface } = useColors();
  const visible = useAppVisible();
  useEffect(() => client.setVisible(visible), [client, visible]);
  useNoteJoinLinks();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: surface }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ClientContext value={client}>
              {/* The header is dark in both themes. */}
              <StatusBar style="light" />
              <Navigation />
              <ToastHost />
            </ClientContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
