import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App.jsx';
import { preloadAll } from '../src/navigation/lazyLoad.jsx';
import { createServices } from '../src/services.js';
import './fonts.css';
import './page.css';

const SETTLED_MS = 1500;

export function startApp(platform) {
  // Without this, the Tab key reaches controls on hidden tabs.
  enableScreens();
  const services = createServices(platform);
  services.account.listener.subscribe(
    listener => listener && setTimeout(preloadAll, SETTLED_MS),
  );
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
