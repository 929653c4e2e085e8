export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  isMocked: boolean;
}

export type LocationResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /**
   * Resolves within 15 s with a fresh fix, or with the reason there is none.
   * Never rejects and never shows a permission prompt.
   */
  getFix(): Promise<LocationResult>;
}
