import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";
import { create } from "zustand";
import { codeIn } from "./joinLink";

/** A link's code waits here while the user logs in or registers. */
const useLinkedCode = create<{ code?: string }>(() => ({}));

export const isJoinLinkWaiting = () => !!useLinkedCode.getState().code;

function note(link?: string | null) {
  const code = codeIn(link ?? "");
  if (code) useLinkedCode.setState({ code });
}

/** This runs in an effect, because on Android a link may open a new activity in an app that is already running. */
export function useNoteJoinLinks() {
  useEffect(() => {
    void Linking.getInitialURL().then(note);
    const subscription = Linking.addEventListener("url", ({ url }) => note(url));
    return () => subscription.remove();
  }, []);
}

/** A link only fills in the form and never joins by itself, because joining shares the user's location. */
export function useOpenJoinLinks() {
  const navigation = useNavigation();
  const { code } = useLinkedCode();

  useEffect(() => {
    if (!code) return;
    useLinkedCode.setState({ code: undefined });
    navigation.navigate("JoinGroup", { code }, { pop: true });
  }, [code, navigation]);
}
