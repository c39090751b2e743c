import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import {appVersion} from '@/adapters/appVersion';
import {clipboard} from '@/adapters/clipboard';
import {connectivity} from '@/adapters/connectivity';
import {location} from '@/adapters/location';
import {createMapView} from '@/adapters/MapView';
import {splashScreen} from '@/adapters/splashScreen';
import {storage} from '@/adapters/storage';
import {App} from '@/App';

import {name as appName} from '../app.json';
import {createFakeGoogleSignIn} from './fakes/googleSignIn';
import {fakePaymentSheet, FakePaymentSheetModal} from './fakes/paymentSheet';

// Android reaches these ports through `adb reverse`.
const API_URL = 'http://127.0.0.1:8000';
const STUB_URL = 'http://127.0.0.1:8001';

const services = {
  config: {apiUrl: API_URL, appVersion},
  MapView: createMapView(Config.MAP_STYLE_URL || `${STUB_URL}/map/style.json`),
  location,
  storage,
  clipboard,
  connectivity,
  paymentSheet: fakePaymentSheet,
  googleSignIn: createFakeGoogleSignIn(STUB_URL),
  splashScreen,
};

function DevelopmentApp() {
  return (
    <>
      <App services={services} />
      <FakePaymentSheetModal />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
