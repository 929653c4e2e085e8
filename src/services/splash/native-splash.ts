import BootSplash from 'react-native-bootsplash';
import type { SplashService } from './splash';

export function createNativeSplash(): SplashService {
  return { hideSplash: () => BootSplash.hide({ fade: true }) };
}
