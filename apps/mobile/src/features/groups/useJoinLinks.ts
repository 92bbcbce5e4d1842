import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";
import { create } from "zustand";
import { codeIn } from "./joinLink";

/** Waits here while its user logs in or registers. */
const useLinkedCode = create<{ code?: string }>(() => ({}));

export const isJoinLinkWaiting = () => !!useLinkedCode.getState().code;

function note(link?: string | null) {
  const code = codeIn(link ?? "");
  if (code) useLinkedCode.setState({ code });
}

/** An effect, because on Android a link may open a new activity in an app that is already running. */
export function useNoteJoinLinks() {
  useEffect(() => {
    void Linking.getInitialURL().then(note);
    const subscription = Linking.addEventListener("url", ({ url }) => note(url));
    return () => subscription.remove();
  }, []);
}

/** Only fills the form: joining shares the user's location, so a link never does it. */
export function useOpenJoinLinks() {
  const navigation = useNavigation();
  const { code } = useLinkedCode();

  useEffect(() => {
    if (!code) return;
    useLinkedCode.setState({ code: undefined });
    navigation.navigate("JoinGroup", { code }, { pop: true });
  }, [code, navigation]);
}
