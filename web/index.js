import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';

// A browser fetches a font at its first use, when the page may be offline.
document.fonts.forEach((font) => font.load());

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
