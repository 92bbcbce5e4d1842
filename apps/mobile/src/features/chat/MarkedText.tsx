import { Linking, Platform, Text } from "react-native";
import { themedStyles } from "@/ui";
import { type Mark, spansOf } from "./textSpans";

const linkTo = (href: string) =>
  Platform.select<object>({
    web: { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } },
    // Android matches a scheme only in lower case.
    default: { onPress: () => void Linking.openURL(href.replace(/^\w+/, (scheme) => scheme.toLowerCase())) },
  });

/** Place this inside a `Text`, from which it inherits its style. */
export function MarkedText({ text, marks }: { text: string; marks: readonly Mark[] }) {
  const styles = useStyles();
  return spansOf(text, marks).map(({ text, kind }, index) =>
    kind ? (
      <Text key={index} testID={kind} style={styles[kind]} {...(kind === "link" && { role: "link", ...linkTo(text) })}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = themedStyles((colors) => {
  const marked = { color: colors.onSearchMatch, backgroundColor: colors.searchMatch, borderRadius: 3 };
  return {
    link: { color: colors.link, textDecorationLine: "underline" },
    mention: { color: colors.link, backgroundColor: colors.selected, borderRadius: 3 },
    mentionOfMe: { ...marked, fontWeight: "600" },
    match: marked,
  };
});
