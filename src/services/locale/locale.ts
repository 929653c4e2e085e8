export interface LocaleService {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
}
