import { computeDistanceM } from '@kerbline/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import {
  pairButton,
  speakWords,
} from '../../../__tests__/support/handsFreeActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';
import { startRecording } from '../../../__tests__/support/surveyActions';
import { listOrders } from '../../../__tests__/support/workOrderActions';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function startDrive() {
  const phone = await pairButton(await renderOfflineApp());
  await startRecording();
  phone.clock.isPaused = true;
  await phone.drive(50);
  return phone;
}

async function stopRecording(phone) {
  const { inspectionId } = phone.user.recorder.store.getState().recording;
  await phone.park();
  phone.clock.isPaused = false;
  await pressButton('Stop');
  await screen.findByRole('tab', { name: 'Uploads' });
  return phone.user.inspections.readCaptureChunk(inspectionId, 0);
}

test('a press saves an order with the default category at once', async () => {
  const phone = await startDrive();
  phone.services.settings.setState({ defaultCategory: 'crack' });

  phone.platform.hardwareKeys.pressKey();

  expect(listOrders(phone)).toMatchObject([
    { title: 'Marked damage', category: 'crack', needsPlacement: false },
  ]);
});

test('the order lies within one capture interval of the image that it refers to', async () => {
  const phone = await startDrive();

  await pressButton('Mark damage');

  await phone.drive(20);
  const captures = await stopRecording(phone);
  const [order] = listOrders(phone);
  expect(computeDistanceM(order, captures[order.captureRef.seq])).toBeLessThan(
    4.5,
  );
});

test('a press is confirmed by a tone and a vibration', async () => {
  const { platform } = await startDrive();
  const hapticCount = platform.feedback.haptics.length;

  platform.hardwareKeys.pressKey();

  expect(platform.feedback.tones.at(-1)).toBe('confirm');
  expect(platform.feedback.haptics).toHaveLength(hapticCount + 1);
});

test('presses do not disturb the capture spacing', async () => {
  const phone = await startDrive();

  for (let pressIndex = 0; pressIndex < 3; pressIndex++) {
    phone.platform.hardwareKeys.pressKey();
    await phone.drive(20);
  }

  const captures = (await stopRecording(phone)).filter(
    capture => capture.odometerM > 45 && capture.odometerM < 105,
  );
  const spacingsM = captures
    .slice(1)
    .map((capture, index) => capture.odometerM - captures[index].odometerM);
  expect(new Set(spacingsM.map(Math.round))).toEqual(new Set([4]));
});

test('a press without a fix is kept and flagged for placement', async () => {
  const phone = await startDrive();
  phone.vehicle.accuracyM = null;
  await phone.drive(100);

  phone.platform.hardwareKeys.pressKey();

  expect(listOrders(phone)).toMatchObject([{ needsPlacement: true }]);
});

test('a second press starts the next order and its own note', async () => {
  const phone = await startDrive();
  phone.setConnection('cellular');
  phone.platform.hardwareKeys.pressKey();
  await speakWords(phone, 'deep pothole');
  await phone.drive(20);

  phone.platform.hardwareKeys.pressKey();
  await phone.drive(10);
  await speakWords(phone, 'bent sign');
  await pressButton('Stop voice note');

  await waitFor(() =>
    expect(listOrders(phone).map(order => order.description)).toEqual([
      'Deep pothole',
      'Bent sign',
    ]),
  );
});

test.each([
  [320, 568, false],
  [844, 390, false],
  [390, 844, true],
])(
  'during a voice note at %ix%i, showing the metric tiles is %s',
  async (width, height, isExpected) => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, width, height } });
    await startDrive();

    await pressButton('Mark damage');

    await screen.findByText('Recording voice note');
    expect(screen.queryByText('Images') !== null).toBe(isExpected);
  },
);

test('a press shows no permission dialog while driving', async () => {
  const phone = await startDrive();
  phone.platform.permissions.setStatus('microphone', 'denied');

  phone.platform.hardwareKeys.pressKey();

  await screen.findByText(/^No voice note/);
  expect(phone.platform.permissions.requestedNames).not.toContain('microphone');
});

test('a press that cannot be stored is reported', async () => {
  const phone = await startDrive();
  phone.platform.process.failAtWrite(1);

  phone.platform.hardwareKeys.pressKey();

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

test('a stored order is confirmed although the review list cannot be written', async () => {
  const phone = await startDrive();
  phone.platform.process.failAtWrite(2);

  phone.platform.hardwareKeys.pressKey();

  expect(phone.platform.feedback.tones.at(-1)).toBe('confirm');
});

test('after Stop, the Uploads tab offers the marked orders for review', async () => {
  const phone = await startDrive();
  await pressButton('Mark damage');
  await stopRecording(phone);

  await pressButton('Review');

  expect(
    await screen.findByLabelText(/^Marked damage, Medium priority/),
  ).toBeOnTheScreen();
});

test('a finished review is not offered again', async () => {
  const phone = await startDrive();
  await pressButton('Mark damage');
  await stopRecording(phone);
  await pressButton('Review');

  await pressButton('Finish review');

  await screen.findByRole('tab', { name: 'Uploads' });
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});
