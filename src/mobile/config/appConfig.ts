export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
}

/** The builder's settings that are compiled into the JavaScript bundle. */
export interface NativeAppConfig extends AppConfig {
  /** Without a token, the app shows no map. */
  mapboxAccessToken: string | null;
}
