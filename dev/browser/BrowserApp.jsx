import { use } from 'react';
import App from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import DesktopFrame from './DesktopFrame';
import { loadSystemFont } from './systemFont';

const DESKTOP_MIN_WIDTH = 760;

async function startPreview() {
  const url = new URL(location.href);
  const [services] = await Promise.all([createBrowserServices(url.searchParams), loadSystemFont()]);
  // A reload keeps the data instead of loading the scenario again.
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  parent.history.replaceState(null, '', url);
  // The control panel and Playwright drive the fakes through this global.
  globalThis.previewServices = services;
  parent.previewServices = services;
  parent.dispatchEvent(new Event('previewready'));
  return services;
}

const isDesktop = window === parent && innerWidth >= DESKTOP_MIN_WIDTH;
const servicesPromise = isDesktop ? null : startPreview();

export default function BrowserApp() {
  return isDesktop ? <DesktopFrame /> : <App services={use(servicesPromise)} />;
}
