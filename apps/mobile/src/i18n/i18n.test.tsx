import { renderHook } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { deviceLanguage, i18n } from ".";
import { strings } from "./strings";
import { useFormat } from "./useFormat";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));

test.each([
  ["id", "id"],
  ["in", "id"],
  ["fr", "en"],
  [null, "en"],
])("a device set to %s starts in %s", (languageCode, language) => {
  getLocales.mockReturnValueOnce([{ languageCode }]);
  expect(deviceLanguage()).toBe(language);
});

test.each(["{{body}}", "{{name}}", "$t(common.back)", "<b>&amp;</b>", "$& $1 $$"])("a user's %s stays text", (text) => {
  expect(i18n.t("chat.preview", { name: text, body: "hello" })).toBe(`${text}: hello`);
  expect(i18n.t("chat.preview", { name: "Ana", body: text })).toBe(`Ana: ${text}`);
});

test.each([
  ["in a browser", Intl.PluralRules],
  ["in Hermes, which has no plural rules", undefined],
])("English has two plural forms and Indonesian one %s", (_engine, rules) => {
  const { PluralRules } = Intl;
  Intl.PluralRules = rules;
  const fresh = createInstance(i18n.options, () => {});
  const members = (lng) => [1, 2].map((count) => fresh.t("groups.members", { count, lng }));
  const worded = ["en", "id"].flatMap(members);
  Intl.PluralRules = PluralRules;
  expect(worded).toEqual(["1 member", "2 members", "1 anggota", "2 anggota"]);
});

test("both languages use the same placeholders", () => {
  const placeholders = (text) => new Set(text.match(/{{\w+}}/g));
  for (const { en, id } of Object.values(strings)) {
    for (const [key, text] of Object.entries(id)) {
      expect([key, placeholders(text)]).toEqual([key, placeholders(en[key] ?? en[`${key}_other`])]);
    }
  }
});

test.each([
  ["en", ["2:05 PM", "Today", "Yesterday", "Mar 1, 2026", "5 minutes ago", "0 seconds ago", "10 min"]],
  ["id", ["14.05", "Hari ini", "Kemarin", "1 Mar 2026", "5 menit yang lalu", "0 detik yang lalu", "10 mnt"]],
])("dates are worded in %s", async (language, expected) => {
  await i18n.changeLanguage(language);
  const { time, day, age, duration } = (await renderHook(useFormat)).result.current;
  const now = new Date(2026, 2, 9, 14, 5).getTime();
  expect([
    time(now),
    day(now, now),
    day(new Date(2026, 2, 8, 23, 59).toISOString(), now),
    day(new Date(2026, 2, 1).toISOString(), now),
    age(now - 300_000, now),
    age(now + 300_000, now),
    duration(599),
  ]).toEqual(expected);
});
