import type { GroupId } from "@pushtalk/protocol";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { NotificationPrompt } from "@/features/notifications/NotificationPrompt";
import { showNotStoredToast } from "@/features/unsent/showNotStoredToast";
import { Avatar, BottomSheet, Icon, ListRow, SectionTitle, space, SwitchRow, Text } from "@/ui";

const switches = ["notifyChat", "notifyAnnouncements"] as const;

/** Shows a row for each group, which sums up its notifications and opens their switches. */
export function NotificationSwitches() {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const list = useStore(groups.store, (state) => state.list);
  const [openId, setOpenId] = useState<GroupId>();
  const open = list.find(({ id }) => id === openId);

  return (
    <>
      <SectionTitle>{t("accounts.notifications")}</SectionTitle>
      <NotificationPrompt />
      {list.length === 0 && (
        <Text variant="detail" color="muted" style={styles.empty}>
          {t("accounts.notificationsNeedGroup")}
        </Text>
      )}
      {list.map((group) => {
        const on = switches.filter((name) => group[name]).map((name) => t(`accounts.${name}`));
        return (
          <ListRow
            key={group.id}
            title={group.name}
            subtitle={on.join(" · ") || t("groups.off")}
            leading={<Avatar name={group.name} seed={group.id} />}
            trailing={<Icon glyph={ChevronRight} color="faint" />}
            onPress={() => setOpenId(group.id)}
          />
        );
      })}
      {open && (
        <BottomSheet
          visible
          title={t("accounts.notificationsOf", { name: open.name })}
          onClose={() => setOpenId(undefined)}
        >
          <View style={styles.rows}>
            {switches.map((name) => (
              <SwitchRow
                key={name}
                label={t(`accounts.${name}`)}
                hint={t(`accounts.${name}Hint`)}
                value={open[name]}
                onChange={(value) => void groups.setSwitches(open.id, { [name]: value }).catch(showNotStoredToast)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.lg },
  rows: { marginHorizontal: -space.lg },
});
