import { common } from "./common";
import { tabs } from "./tabs";
import { talk } from "./talk";

/** Each name here starts its feature's keys, as in `t("common.back")`. */
export const strings = { common, tabs, talk };
