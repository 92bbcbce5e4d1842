// Jest must transpile these packages, because they ship only ES modules or React Native source.
const untranspiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "fossil-delta",
  "nanoevents",
  "p-limit",
  "yocto-queue",
];

const project = (platform) => {
  // Jest accepts these two options only at the root of its config, so they are left out of each project.
  const { watchPlugins: _watch, passWithNoTests: _pass, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\."] : [],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
  };
};

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
