import Constants from 'expo-constants';

/** Returns the values that app.config.ts embeds in the build. */
export const readBuildSettings = (): { apiBaseUrl: string; appVersion: string } => {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  const appVersion = Constants.expoConfig?.version;
  if (typeof apiBaseUrl !== 'string' || !appVersion) {
    throw new Error('The embedded app config lacks extra.apiBaseUrl or version.');
  }
  return { apiBaseUrl, appVersion };
};
