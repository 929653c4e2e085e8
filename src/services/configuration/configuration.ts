export interface Configuration {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
