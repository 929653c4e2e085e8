import Config from 'react-native-config';
import { version } from '../../../package.json';
import { readNativeConfiguration } from './native-configuration';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

it('removes spaces and trailing slashes from API_URL', () => {
  Config.API_URL = ' https://api.example.com/ ';

  expect(readNativeConfiguration().apiUrl).toBe('https://api.example.com');
});

it('takes appVersion from package.json', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readNativeConfiguration().appVersion).toBe(version);
});

it.each([undefined, '', 'api.example.com', 'https://'])(
  'throws an error that names the setting when API_URL is %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readNativeConfiguration).toThrow('API_URL must be');
  },
);
