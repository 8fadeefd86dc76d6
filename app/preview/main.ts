import {AppRegistry, TextInput} from 'react-native';
import {enableScreens} from 'react-native-screens';
import App from '../App';
import {name} from '../app.json';

// The bottom sheet calls a method that react-native-web knows by an older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// Takes covered screens out of the page, and so out of the keyboard's tab order.
enableScreens();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

if (import.meta.env.PROD && window.isSecureContext) {
  // Without the worker the preview still runs; it only cannot be reloaded offline.
  navigator.serviceWorker.register('/service-worker.js').catch(() => {});
}
