import type { Group } from "@pushtalk/protocol";
import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useActiveGroup, useConnectionStatus } from "@/client";
import { Button, EmptyState, Screen } from "@/ui";
import { SettingsButton } from "./SettingsButton";

interface ActiveGroupScreenProps {
  /** The header shows this title while no group is active. */
  title: string;
  actions?: ReactNode;
  children: (group: Group) => ReactNode;
}

/** Frames Map, Talk and Chat with the active group's header, or asks the user to choose a group. */
export function ActiveGroupScreen({ title, actions, children }: ActiveGroupScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useActiveGroup();
  const offline = useConnectionStatus() === "offline";

  if (!group) {
    return (
      <Screen title={title}>
        <EmptyState icon={Users} title={t("groups.noneActiveTitle")} message={t("groups.noneActiveMessage")}>
          <Button label={t("groups.goToGroups")} onPress={() => navigation.navigate("Tabs", { screen: "Groups" })} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={group.name}
      subtitle={offline ? undefined : t("groups.online", { count: group.onlineCount })}
      actions={
        <>
          {actions}
          <SettingsButton group={group} color="onFill" />
        </>
      }
    >
      <Fragment key={group.id}>{children(group)}</Fragment>
    </Screen>
  );
}
