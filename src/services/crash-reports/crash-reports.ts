export interface CrashReportsService {
  /** Reports a handled error. Fails silently. */
  recordError(error: unknown): void;
}
