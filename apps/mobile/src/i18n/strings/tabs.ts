import { defineStrings } from "../defineStrings";

export const tabs = defineStrings({
  en: { Groups: "Groups", Map: "Map", Talk: "Talk", Chat: "Chat", Profile: "Profile" },
  id: { Groups: "Grup", Map: "Peta", Talk: "Bicara", Chat: "Obrolan", Profile: "Profil" },
});
