// Hermes has no crypto.getRandomValues, which nanoid needs. Keep this first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native-services';
import { createServices } from './src/services/create-services';

const services = createServices(createNativeServices());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
