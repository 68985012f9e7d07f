import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DISPLAYS, type Display } from '../display';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { applyStoredChoices } from './choices';
import { Panel } from './Panel';

/** The app runs in an iframe, so that its window has the size of the phone. */
function Preview(): ReactElement {
  const [phone, setPhone] = useState<BrowserPhone | null>(null);
  const [{ width, height, insets }, setDisplay] = useState<Display>(
    DISPLAYS.portrait,
  );
  const [, , bottomInset] = insets;

  async function launchPhone(phoneWindow: Window): Promise<void> {
    const newPhone = await phoneWindow.mountPhone('interactive');
    newPhone.display.subscribe(display => setDisplay(display));
    applyStoredChoices(newPhone);
    newPhone.launchApp();
    setPhone(newPhone);
  }

  return (
    <main>
      <iframe
        title="Phone"
        className={bottomInset > 0 ? 'phone rounded' : 'phone'}
        src="/phone.html"
        width={width}
        height={height}
        onLoad={event => launchPhone(event.currentTarget.contentWindow!)}
      />
      {phone && <Panel phone={phone} />}
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
