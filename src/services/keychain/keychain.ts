/** Holds one secret string on this device only. */
export interface KeychainService {
  /** Resolves null when none is stored; rejects while it is inaccessible. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
