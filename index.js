import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {registerHeadlessWork} from './data/device/backgroundFetch';
import {startCrashReports} from './data/device/crashReports';
import {syncInBackground} from './data/sync';
import PushService from './logic/notifications/PushService';

startCrashReports();
PushService.listenInBackground();
registerHeadlessWork(syncInBackground);
AppRegistry.registerComponent(name, () => App);
