import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { fetchApi, type PreviewConfig } from '../previewApi';
import { blockRequestsWhileOffline } from './blockRequestsWhileOffline';
import { BrowserPhone } from './BrowserPhone';
import { createBrowserViews } from './createBrowserViews';
import { connectDisplay } from './displayStore';
import { openInteractivePhone } from './openInteractivePhone';
import { PhoneScreen } from './PhoneScreen';

declare global {
  interface Window {
    /** Replaces the page's phone with a new one. The panel or a scenario then calls `launchApp`. */
    mountPhone(mode: 'interactive' | 'scripted'): Promise<BrowserPhone>;
  }
}

/** Nobody watches a scenario's viewfinder, so it refreshes rarely. */
const FRAME_INTERVALS_MS = { interactive: 50, scripted: 2000 };

const root = createRoot(document.getElementById('root')!);
let phone: BrowserPhone | null = null;

connectDisplay();
blockRequestsWhileOffline(
  () => phone?.platform.network.getState().connection === 'none',
);

window.mountPhone = async mode => {
  flushSync(() => root.render(null));
  await phone?.dispose();
  const config: PreviewConfig = await (await fetchApi('config')).json();
  phone =
    mode === 'interactive'
      ? await openInteractivePhone(config)
      : new BrowserPhone(config);
  // A phone has its fonts before the first layout; the map also draws its labels with them.
  await Promise.all([
    phone.loadImages(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  root.render(
    <PhoneScreen
      phone={phone}
      views={createBrowserViews(phone, FRAME_INTERVALS_MS[mode])}
    />,
  );
  return phone;
};
