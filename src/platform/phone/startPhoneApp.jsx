import { AppRegistry } from 'react-native';
import app from '../../../app.json';
import { App } from '../../App.jsx';
import { createCompanions } from '../../devices/companions/companions.js';
import { createServices } from '../../services.js';

/** The services live outside React, because music plays on after Android has destroyed the screen. */
export function startPhoneApp(platform) {
  const shared = createServices(platform);
  const services = { ...shared, companions: createCompanions(shared) };
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(app.name, () => Root);
}
