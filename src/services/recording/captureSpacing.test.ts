import { computeDistanceM, offsetPosition } from '@kerbline/contract';
import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { createRandom } from '../../../dev/world/random';

let phone: VirtualPhone;

beforeEach(async () => {
  phone = new VirtualPhone();
  phone.platform.camera.latencyMs = 80;
  await phone.services.recorder.start('');
});

function listSpacingsM(captures = phone.readCaptures()) {
  return captures
    .slice(1)
    .map((capture, index) => computeDistanceM(captures[index], capture));
}

async function parkWithNoise(fix) {
  const random = createRandom(7);
  for (let second = 0; second < 300; second++) {
    await phone.clock.advanceBy(1000);
    phone.platform.location.emitFix({
      ...offsetPosition(phone.position, random(0, 360), random(0, 5)),
      ...fix,
    });
  }
}

test.each([1, 8, 14, 30])(
  'spaces images 4 m apart at %d m/s',
  async speedMps => {
    await phone.drive(40, speedMps);

    expect(Math.min(...listSpacingsM())).toBeCloseTo(4, 1);
    expect(Math.max(...listSpacingsM())).toBeCloseTo(4, 1);
  },
);

test.each([
  ['accelerating', 1, 2],
  ['braking', 21, -2],
])(
  'keeps pace with the road while %s',
  async (_, initialSpeedMps, changeMps) => {
    await phone.drive(0, initialSpeedMps);
    for (let second = 1; second <= 10; second++) {
      const speedMps = initialSpeedMps + second * changeMps;
      await phone.clock.advanceBy(1000);
      phone.position = offsetPosition(
        phone.position,
        60,
        speedMps - changeMps / 2,
      );
      await phone.drive(0, speedMps);
    }

    const errorsM = listSpacingsM().map(spacingM => Math.abs(spacingM - 4));
    expect(Math.max(...errorsM)).toBeLessThan(0.4);
  },
);

test('takes no image below 2 km/h', async () => {
  await phone.drive(60, 0.5);

  expect(phone.recording.imageCount).toBe(0);
});

test('believes a speed of 0 after braking, although the position still drifts', async () => {
  await phone.drive(5, 6);
  await phone.drive(1, 2);

  await phone.drive(2, 1.5, { speedMps: 0 });

  expect(phone.recording.speedMps).toBe(0);
});

test('places an image between the fixes around its exposure', async () => {
  const start = phone.position;
  await phone.drive(1, 10, { headingDeg: 150 });

  const [capture] = phone.readCaptures();

  expect(computeDistanceM(start, capture)).toBeCloseTo(4, 1);
  expect(computeDistanceM(capture, phone.position)).toBeCloseTo(6, 1);
});

test('counts reflections between towers as speed times time', async () => {
  for (let second = 0; second < 40; second++) {
    phone.position = offsetPosition(phone.position, second * 170, 25);
    await phone.drive(1, 10);
  }

  expect(Math.abs(phone.recording.imageCount - 100)).toBeLessThanOrEqual(1);
});

test.each([-3_600_000, 3_600_000])(
  'records when the phone clock is off by %d ms',
  async offsetMs => {
    for (let second = 0; second < 20; second++) {
      phone.position = offsetPosition(phone.position, 60, 8);
      await phone.drive(0, 8, { timestampMs: phone.clock.now() + offsetMs });
      await phone.clock.advanceBy(1000);
    }

    expect(phone.recording.imageCount).toBeGreaterThanOrEqual(37);
  },
);

test.each([-3_600_000, 3_600_000])(
  'goes on recording when the phone clock jumps by %d ms',
  async offsetMs => {
    await phone.drive(10, 8);

    phone.clock.setTime(phone.clock.now() + offsetMs);
    await phone.drive(10, 8);

    expect(phone.recording.imageCount).toBeGreaterThanOrEqual(38);
  },
);

test('ignores a cached fix from before the recording', async () => {
  await phone.drive(0, 14, { timestampMs: phone.clock.now() - 60_000 });
  await phone.clock.advanceBy(3000);

  expect(phone.recording.imageCount).toBe(0);
});

describe.each([
  ['Android', { speedMps: 0, headingDeg: 0 }],
  ['iOS', { speedMps: -1, headingDeg: -1 }],
])('with speed and heading unknown as on %s', (_, unknown) => {
  test('captures while moving', async () => {
    await phone.drive(50, 8, unknown);

    expect(phone.recording.imageCount).toBeGreaterThanOrEqual(94);
  });

  test('derives the heading from the positions', async () => {
    await phone.drive(10, 8, unknown);

    expect(phone.readCaptures()[0].headingDeg).toBeCloseTo(60, 0);
  });

  test('never captures while parked', async () => {
    await parkWithNoise(unknown);

    expect(phone.recording.imageCount).toBe(0);
  });

  test('does not take one position jump for movement', async () => {
    await phone.drive(10, 0, unknown);
    phone.position = offsetPosition(phone.position, 0, 40);
    await phone.drive(10, 0, unknown);

    expect(phone.recording.imageCount).toBe(0);
  });
});

describe.each([
  [
    'in a tunnel',
    async () => {
      await phone.clock.advanceBy(30_000);
      phone.position = offsetPosition(phone.position, 60, 300);
    },
  ],
  ['with an accuracy over 15 m', () => phone.drive(30, 10, { accuracyM: 16 })],
])('%s', (_, driveWithoutGps) => {
  beforeEach(async () => {
    await phone.drive(10, 10);
    await driveWithoutGps();
  });

  test('waits for GPS with a warning tone', () => {
    expect(phone.recording.status).toBe('waitingForGps');
    expect(phone.platform.feedback.tones.at(-1)).toBe('warning');
  });

  test('stops predicting 3 s after the last fix', () => {
    expect(phone.recording.imageCount).toBe(Math.floor(130 / 4));
  });

  test('takes no burst afterwards', async () => {
    await phone.drive(10, 10);

    expect(Math.min(...listSpacingsM())).toBeCloseTo(4, 1);
  });

  test('draws no line across the gap', async () => {
    await phone.drive(10, 10);
    await phone.stopRecording();

    expect(phone.inspections[0].trackPolylines).toHaveLength(2);
  });
});
