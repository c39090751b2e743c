import BootSplash from 'react-native-bootsplash';

import type {SplashScreenService} from '@/services';

export const splashScreen: SplashScreenService = {
  hide: () => BootSplash.hide({fade: true}),
};
