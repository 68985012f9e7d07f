import { GRADE_BANDS } from '@kerbline/contract';
import { gradeInspection } from '../../functions/src/analysis/grading/gradeInspection';
import { findRoute } from '../world/town';
import {
  buildFixtureCaptures,
  INSPECTION_FIXTURES,
} from './inspectionFixtures';

test('the first seeded inspection shows every grade band', () => {
  const [{ waypoints, conditions }] = INSPECTION_FIXTURES;
  const captures = buildFixtureCaptures(findRoute(waypoints), conditions);

  const { summary } = gradeInspection({
    orgId: 'town',
    inspectionId: 'first',
    captures,
  });

  expect(GRADE_BANDS.filter(band => summary.metresByGrade[band] > 0)).toEqual(
    GRADE_BANDS,
  );
});
