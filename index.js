// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry, Platform } from 'react-native';

import { excludeDataFromBackup } from '@/services/device/backupExclusion';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { App } from './App';
import { name as appName } from './app.json';

if (Platform.OS === 'ios') {
  void excludeDataFromBackup();
}

const services = createDeviceServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
