import type { Group, UserId } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Users from "lucide-react-native/icons/users";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { BesideTalkButton } from "@/features/talk/BesideTalkButton";
import { Button, IconButton, LimitTextGrowth, showToast, space, themedStyles } from "@/ui";
import { MapCanvas } from "./canvas/MapCanvas";
import type { Focus } from "./canvas/types";
import { MembersSheet } from "./MembersSheet";
import { PermissionNotice } from "./PermissionNotice";
import { ReporterNotice } from "./ReporterNotice";
import { PauseAllButton, SharingRow } from "./Sharing";
import { useMarkers } from "./useMarkers";

/** Shows the active group's map with its controls. It fills its parent, and needs the group's id as its key. */
export function GroupMap({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location, groups, members, userId } = useAccount();
  const onScreen = useIsFocused();
  const memberCount = useStore(members.store, (byGroup) => byGroup[group.id]?.length);
  const [focus, setFocus] = useState<Focus>();
  const [listsMembers, setListsMembers] = useState(false);

  useEffect(() => (onScreen ? location.positions.watch() : undefined), [location, onScreen]);
  useEffect(() => (onScreen ? location.reporter.watch() : undefined), [location, onScreen]);

  const fixOf = (id: UserId) => location.positions.store.getState()[group.id]?.find((fix) => fix.userId === id);

  const centerOnMe = () => {
    // Once the tracker has stopped, its last position is out of date.
    const tracking = groups.store.getState().list.some((each) => each.sharingLocation);
    const place = tracking && (location.tracker.store.getState().here ?? fixOf(userId));
    if (place) setFocus({ userId, lat: place.lat, lng: place.lng });
    else showToast(t("location.ownPositionUnknown"));
  };

  const focusOn = (id: UserId) => {
    const fix = fixOf(id);
    if (fix) setFocus({ userId: id, lat: fix.lat, lng: fix.lng });
    setListsMembers(false);
  };

  const controls = (
    <View style={styles.bar}>
      <Button
        label={memberCount ? t("groups.members", { count: memberCount }) : t("location.members")}
        icon={Users}
        variant="link"
        style={styles.members}
        onPress={() => setListsMembers(true)}
      />
      <PauseAllButton group={group} />
      <IconButton icon={LocateFixed} label={t("location.centerOnMe")} color="link" onPress={centerOnMe} />
    </View>
  );

  return (
    <View style={styles.fill}>
      <ScrollView style={styles.notices}>
        <PermissionNotice />
        <ReporterNotice />
      </ScrollView>
      <View style={styles.map}>
        <LiveMarkers group={group} focus={focus} onScreen={onScreen} />
      </View>
      <LimitTextGrowth>
        <BesideTalkButton above={controls}>
          <SharingRow group={group} />
        </BesideTalkButton>
      </LimitTextGrowth>
      {listsMembers && <MembersSheet group={group} onChoose={focusOn} onClose={() => setListsMembers(false)} />}
    </View>
  );
}

/** This is a separate component, so that each fix and each clock tick redraw only the markers. */
function LiveMarkers({ group, focus, onScreen }: { group: Group; focus: Focus | undefined; onScreen: boolean }) {
  return <MapCanvas markers={useMarkers(group, onScreen)} focus={focus} />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  // Both give way, so that large text cannot push the talk button off the screen.
  notices: { flexGrow: 0, flexShrink: 1 },
  map: { flexBasis: 120, flexGrow: 1, flexShrink: 1, overflow: "hidden" },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  members: { flexShrink: 1, marginRight: "auto", paddingVertical: space.sm },
}));
