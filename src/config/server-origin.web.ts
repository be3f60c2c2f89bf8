/** The server serves the web build itself. The setting is for Metro's development server. */
export const SERVER_ORIGIN: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '')) || window.location.origin;
