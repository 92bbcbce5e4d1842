import { isKnown, languageSchema } from "@pushtalk/protocol";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LogOut from "lucide-react-native/icons/log-out";
import MailCheck from "lucide-react-native/icons/mail-check";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAccount, useUser } from "@/client";
import { DutySwitch } from "@/features/duty/DutySwitch";
import { BackgroundNotice } from "@/features/duty/BackgroundNotice";
import { showNotStoredToast } from "@/features/unsent/showNotStoredToast";
import {
  Avatar,
  Choice,
  chooseTheme,
  Icon,
  ListRow,
  Screen,
  SectionTitle,
  size,
  space,
  SwitchRow,
  Text,
  themeChoices,
  themedStyles,
  useThemeChoice,
} from "@/ui";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { languageOptions } from "./languageOptions";
import { LogOutSheet } from "./LogOutSheet";
import { NameSheet } from "./NameSheet";
import { NotificationSwitches } from "./NotificationSwitches";

export function ProfileScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const user = useUser();
  const { choice: theme } = useThemeChoice();
  const [sheet, setSheet] = useState<"name" | "logOut" | "delete">();
  const closeSheet = () => setSheet(undefined);
  const chevron = <Icon glyph={ChevronRight} color="faint" />;

  return (
    <Screen title={t("tabs.Profile")}>
      <ScrollView contentContainerStyle={styles.column} keyboardShouldPersistTaps="handled">
        <View style={[styles.section, styles.identity]}>
          <Avatar name={user.displayName} seed={user.id} size={56} />
          <View style={styles.names}>
            <Text variant="title">{user.displayName}</Text>
            <Text variant="detail" color="muted">
              {user.email}
            </Text>
          </View>
        </View>
        <DutySwitch />
        <BackgroundNotice />
        {!user.emailVerified && (
          <ListRow
            title={t("accounts.verifyTitle")}
            subtitle={t("accounts.unverified")}
            leading={<Icon glyph={MailCheck} color="announcementText" />}
            trailing={chevron}
            onPress={() => navigation.navigate("VerifyEmail")}
          />
        )}
        <ListRow
          title={t("accounts.changeName")}
          leading={<Icon glyph={Pencil} />}
          trailing={chevron}
          onPress={() => setSheet("name")}
        />
        <View style={styles.section}>
          <Choice
            label={t("accounts.language")}
            options={languageOptions}
            value={isKnown(languageSchema, user.language) ? user.language : undefined}
            onChange={(language) => void profile.change({ language }).catch(showNotStoredToast)}
          />
          <Choice
            label={t("accounts.theme")}
            options={themeChoices.map((value) => ({ value, label: t(`accounts.theme_${value}`) }))}
            value={theme}
            onChange={chooseTheme}
          />
        </View>
        <SwitchRow
          label={t("accounts.batterySaver")}
          hint={t("accounts.batterySaverHint")}
          value={user.batterySaver}
          onChange={(batterySaver) => void profile.change({ batterySaver }).catch(showNotStoredToast)}
        />
        <NotificationSwitches />
        <SectionTitle>{t("accounts.account")}</SectionTitle>
        <ListRow title={t("accounts.logOut")} leading={<Icon glyph={LogOut} />} onPress={() => setSheet("logOut")} />
        <ListRow
          title={t("accounts.delete")}
          titleColor="errorText"
          leading={<Icon glyph={Trash} color="errorText" />}
          onPress={() => setSheet("delete")}
        />
      </ScrollView>
      <NameSheet
        key={user.displayName}
        visible={sheet === "name"}
        displayName={user.displayName}
        onClose={closeSheet}
      />
      {sheet === "logOut" && <LogOutSheet onClose={closeSheet} />}
      {sheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: "100%", maxWidth: size.column, alignSelf: "center", paddingBottom: space.xxl },
  section: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  identity: { flexDirection: "row", alignItems: "center" },
  names: { flex: 1 },
}));
