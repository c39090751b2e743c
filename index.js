import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import {createServices} from '@/adapters/createServices';
import {App} from '@/App';

import {name as appName} from './app.json';

const services = createServices(Config);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
