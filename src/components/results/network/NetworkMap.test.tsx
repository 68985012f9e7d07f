import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  listLineColors,
  pressMap,
} from '../../../../__tests__/support/mapActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import {
  pressButton,
  startRecording,
} from '../../../../__tests__/support/surveyActions';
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

async function openMapOfRoadDrivenTwice() {
  const { inspections } = (await renderOfflineApp()).user;
  inspections.applyServerCopy(buildInspection('Newer', 1));
  inspections.applyServerCopy(buildInspection('Older', 300, null));
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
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
  await pressButton('Open Newer');

  expect(await screen.findByText('Road condition')).toBeOnTheScreen();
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
