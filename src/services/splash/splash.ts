export interface SplashService {
  hideSplash(): Promise<void>;
}
