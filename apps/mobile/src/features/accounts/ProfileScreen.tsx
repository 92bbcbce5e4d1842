import ChevronRight from "lucide-react-native/icons/chevron-right";
import LogOut from "lucide-react-native/icons/log-out";
import MailCheck from "lucide-react-native/icons/mail-check";
import Pencil from "lucide-react-native/icons/pencil";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSignedIn, useUser } from "@/client";
import { NotificationPrompt } from "@/features/notifications/NotificationPrompt";
import { useAction } from "@/forms/useAction";
import {
  Avatar,
  Choice,
  chooseTheme,
  ConfirmSheet,
  Icon,
  ListRow,
  Screen,
  size,
  space,
  Text,
  themeChoices,
  themedStyles,
  useThemeChoice,
} from "@/ui";
import { languageOptions } from "./languageOptions";
import { NameSheet } from "./NameSheet";

export function ProfileScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const session = useSignedIn();
  const user = useUser();
  const { choice: theme } = useThemeChoice();
  const [sheet, setSheet] = useState<"name" | "logOut">();
  const logOut = useAction(() => session.logOut());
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
        <NotificationPrompt />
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
            value={user.language}
            onChange={(language) => session.account.profile.change({ language })}
          />
          <Choice
            label={t("accounts.theme")}
            options={themeChoices.map((value) => ({ value, label: t(`accounts.theme_${value}`) }))}
            value={theme}
            onChange={chooseTheme}
          />
        </View>
        <ListRow
          title={t("accounts.logOut")}
          titleColor="errorText"
          leading={<Icon glyph={LogOut} color="errorText" />}
          onPress={() => setSheet("logOut")}
        />
      </ScrollView>
      <NameSheet
        key={user.displayName}
        visible={sheet === "name"}
        displayName={user.displayName}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={sheet === "logOut"}
        title={t("accounts.logOutQuestion")}
        message={t("accounts.logOutWarning")}
        confirmLabel={t("accounts.logOut")}
        destructive
        busy={logOut.busy}
        error={logOut.error}
        onConfirm={logOut.run}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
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
