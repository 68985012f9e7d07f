import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import {
  listLineColors,
  pressMap,
} from '../../../../__tests__/support/mapActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import { startRecording } from '../../../../__tests__/support/surveyActions';
import {
  buildFindings,
  buildSampleResults,
} from '../../../../dev/fakes/sampleResults';
import { createRoute } from '../../../../dev/world/route';
import { getTownLoop } from '../../../../dev/world/town';
import { darkColors, GRADE_COLORS } from '../../../theme';

const DAY_MS = 24 * 3_600_000;
const route = createRoute([0, 100].map(getTownLoop().getPose));

function buildInspection(name, ageDays, findings = buildFindings([])) {
  const startedAt = Date.now() - ageDays * DAY_MS;
  return buildSampleResults({
    id: name,
    name,
    route,
    startedAt,
    getFindings: () => findings,
  }).inspection;
}

async function openMap() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
}

async function openMapOfRoadDrivenTwice() {
  const { inspections } = (await renderOfflineApp()).user;
  inspections.applyServerCopy(buildInspection('Newer', 1));
  inspections.applyServerCopy(buildInspection('Older', 300, null));
  await openMap();
}

test('draws the newest inspection on top', async () => {
  await openMapOfRoadDrivenTwice();

  expect(listLineColors()).toEqual([
    GRADE_COLORS.notRated.fill,
    GRADE_COLORS[1].fill,
  ]);
});

test('opens the newest inspection of a tapped road', async () => {
  await openMapOfRoadDrivenTwice();

  pressMap(route.getPose(50));
  await pressButton(/^Open Newer, /);

  expect(await screen.findByText('Road condition')).toBeOnTheScreen();
});

describe('after a failed load', () => {
  test('"Try again" loads the map', async () => {
    const phone = await renderOfflineApp();
    phone.setConnection('cellular');
    await openMap();
    await screen.findByText('The inspections did not load');
    jest.spyOn(phone.user.roadNetwork, 'loadLatest').mockResolvedValue();

    await pressButton('Try again');

    expect(await screen.findByText('No roads inspected yet')).toBeOnTheScreen();
  });

  test('the roads on the phone stay drawn', async () => {
    const phone = await renderOfflineApp();
    phone.user.inspections.applyServerCopy(buildInspection('Earlier', 1));
    phone.setConnection('cellular');

    await openMap();

    await screen.findByText('The map could not be updated');
    expect(listLineColors()).toEqual([GRADE_COLORS[1].fill]);
  });
});

test.each([
  ['shows', 170, true],
  ['omits', 200, false],
])(
  'the mini-map %s a drive from %i days ago',
  async (_, ageDays, isExpected) => {
    const phone = await renderOfflineApp();
    phone.services.settings.setState({ appearance: 'dark' });
    phone.user.inspections.applyServerCopy(buildInspection('Earlier', ageDays));

    await startRecording();

    const miniMap = await screen.findByLabelText(/^Map of the route/);
    const coveragePaths = within(miniMap).UNSAFE_queryAllByProps({
      stroke: darkColors.info,
    });
    expect(coveragePaths.length > 0).toBe(isExpected);
  },
);
