import { useNavigation } from "@react-navigation/native";
import Siren from "lucide-react-native/icons/siren";
import VolumeX from "lucide-react-native/icons/volume-x";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { Banner, Icon, IconButton, size, space, Text, useColors } from "@/ui";

/** Under every header: what keeps the user from hearing something that matters. */
export function TalkAlerts() {
  const { t } = useTranslation();
  const { talk, groups } = useAccount();
  const blocked = useStore(talk.receiver.store, (state) => state.blocked);
  const hasGroup = useStore(groups.store, ({ activeId }) => activeId !== undefined);
  return (
    <>
      <EmergencyElsewhere />
      {blocked && hasGroup && (
        <Banner icon={VolumeX} message={t(Platform.OS === "web" ? "talk.soundBlocked" : "duty.interrupted")} />
      )}
    </>
  );
}

function EmergencyElsewhere() {
  const { t } = useTranslation();
  const { danger } = useColors();
  const navigation = useNavigation();
  const { talk, groups } = useAccount();
  const emergency = useStore(talk.emergencyElsewhere).talk;
  const group = emergency && groups.find(emergency.groupId);
  if (!emergency || !group) return null;

  const goThere = () => {
    groups.activate(group.id);
    navigation.navigate("Tabs", { screen: "Talk" }, { pop: true });
  };
  return (
    <View role="alert" style={[styles.bar, { backgroundColor: danger }]}>
      <Pressable role="button" onPress={goThere} style={styles.target}>
        <Icon glyph={Siren} color="onFill" />
        <Text variant="label" color="onFill" style={styles.words}>
          {t("talk.emergencyIn", { group: group.name, name: emergency.speakerName ?? "" })}
        </Text>
        <Text variant="name" color="onFill">
          {t("talk.goThere")}
        </Text>
      </Pressable>
      <IconButton
        icon={X}
        label={t("common.close")}
        color="onFill"
        onPress={() => talk.emergencyElsewhere.setState({ talk: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: space.lg },
  target: { flex: 1, minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
