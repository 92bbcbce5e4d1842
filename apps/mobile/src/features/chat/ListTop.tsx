import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DaySeparator } from "./DaySeparator";
import { type LoadAction, LoadMore } from "./LoadMore";

/** This keeps the same height at the start of the history, so that loading the oldest page moves no row. */
export function ListTop({ older, moment }: { older: LoadAction | undefined; moment: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.top}>
      {older && (
        <>
          <LoadMore label={t("chat.loadOlder")} action={older} />
          <DaySeparator moment={moment} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: 96, justifyContent: "flex-end" },
});
