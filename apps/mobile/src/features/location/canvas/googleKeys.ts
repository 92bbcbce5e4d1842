import Constants from "expo-constants";

/** app.config.ts writes these. The phones' keys are in their native projects, so only their presence is known here. */
export const googleKeys = (): { android?: boolean; ios?: boolean; browserKey?: string } =>
  Constants.expoConfig?.extra?.googleMaps ?? {};
