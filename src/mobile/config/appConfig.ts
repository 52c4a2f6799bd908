export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
}
