import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App.jsx';
import { preloadAll } from '../src/components/ui/lazyLoad.jsx';
import { keepPageAboveKeyboard } from '../src/platform/web/aboveKeyboard.js';
import { loadCutter } from '../src/platform/web/audio/tracks/deliveries.js';
import { createServices } from '../src/services.js';
import './fonts.css';
import './page.css';

const SETTLED_MS = 1500;

const loadForOffline = () => Promise.allSettled([preloadAll(), loadCutter()]);

export async function startApp(platform) {
  // Without this, the Tab key reaches controls on hidden tabs.
  enableScreens();
  keepPageAboveKeyboard();
  const services = createServices(platform);
  services.account.listener.subscribe(
    listener => listener && setTimeout(loadForOffline, SETTLED_MS),
  );
  // Until then the page says that the app has not started.
  await services.language.load();
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
