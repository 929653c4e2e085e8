import BootSplash from 'react-native-bootsplash';
import { createNativeSplash } from './native-splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', async () => {
  await createNativeSplash().hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
