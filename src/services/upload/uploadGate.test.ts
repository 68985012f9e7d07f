import { VirtualPhone } from '../../../dev/survey/VirtualPhone';

let phone: VirtualPhone;

const getStatus = () => phone.services.uploadGate.store.getState().status;
const joinHotspot = () =>
  phone.platform.network.setState({ connection: 'wifi', isMetered: true });

beforeEach(() => {
  phone = new VirtualPhone();
});

test.each([
  ['wifi', true, true, 'open'],
  ['cellular', true, true, 'waitingForWifi'],
  ['none', true, true, 'waitingForWifi'],
  ['cellular', false, true, 'open'],
  ['none', false, true, 'offline'],
  ['wifi', true, false, 'background'],
])(
  'with connection %s, wifiOnly %s and isForeground %s the status is %s',
  (connection, wifiOnly, isForeground, expectedStatus) => {
    phone.setConnection(connection);
    phone.context.settings.setState({ wifiOnly });
    phone.platform.lifecycle.setState({ isForeground });

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('asks before it opens on metered Wi-Fi', () => {
  joinHotspot();

  expect(getStatus()).toBe('meteredWifi');
});

test.each([
  [true, 'open'],
  [false, 'meteredWifiDeclined'],
])('follows the answer %s on metered Wi-Fi', (isAllowed, expectedStatus) => {
  joinHotspot();

  phone.services.uploadGate.setMeteredWifiAllowed(isAllowed);

  expect(getStatus()).toBe(expectedStatus);
});

test('asks again on the next metered Wi-Fi', () => {
  joinHotspot();
  phone.services.uploadGate.setMeteredWifiAllowed(true);

  phone.setConnection('cellular');
  joinHotspot();

  expect(getStatus()).toBe('meteredWifi');
});
