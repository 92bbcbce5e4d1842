import { defineStrings } from "../defineStrings";

export const talk = defineStrings({
  en: { title: "Talk" },
  id: { title: "Bicara" },
});
