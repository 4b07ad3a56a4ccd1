// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name } from './app.json';
import { startCrashReports } from './src/services/crashReports';
import { catchBackgroundTaps } from './src/services/notifications';

startCrashReports();
catchBackgroundTaps();

AppRegistry.registerComponent(name, () => App);
