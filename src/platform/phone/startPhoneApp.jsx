import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import app from '../../../app.json';
import { App } from '../../App.jsx';
import { createCompanions } from '../../devices/companions/companions.js';
import { createServices } from '../../services.js';

/** The services live outside React, because music plays on after Android has destroyed the screen. */
export function startPhoneApp(platform) {
  const shared = createServices(platform);
  shared.language.load();
  const services = { ...shared, companions: createCompanions(shared) };
  // A browser's gestures need no root, and its first load does without the library.
  const Root = () => (
    <GestureHandlerRootView>
      <App services={services} />
    </GestureHandlerRootView>
  );
  AppRegistry.registerComponent(app.name, () => Root);
}
