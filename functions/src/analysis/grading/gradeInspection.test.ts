import {
  computeDistanceM,
  decodePolyline,
  offsetPosition,
} from '@kerbline/contract';
import { gradeInspection } from './gradeInspection';

const ORIGIN = { lat: 47.16, lng: 9.51 };
const ASPECT_RATIO = 16 / 9;

/** The detection of a rectangle on the road, as the assumed camera sees it. */
function buildDetection({
  className = 'pothole',
  distanceM = 5,
  lengthM = 0.6,
  widthM = 0.6,
  lateralOffsetM = 0,
  confidence = 0.6,
  isPossible = false,
} = {}) {
  const top = 0.45 + 1.82 / (distanceM + lengthM);
  const bottom = 0.45 + 1.82 / distanceM;
  const widthPerMetre = ((top + bottom) / 2 - 0.45) / 1.4 / ASPECT_RATIO;
  const box = {
    x: 0.5 + (lateralOffsetM - widthM / 2) * widthPerMetre,
    y: top,
    width: widthM * widthPerMetre,
    height: bottom - top,
  };
  return { className, confidence, isPossible, box };
}

/** Grades a drive to the north with a capture every 4 m. `describeCapture` overrides fields by seq. */
function gradeDrive(captureCount, describeCapture = _seq => ({})) {
  const captures = Array.from({ length: captureCount }, (_, seq) => {
    const {
      quality = 'usable',
      detections = [],
      odometerM = 4 * seq,
      ...overrides
    } = describeCapture(seq) ?? {};
    return {
      seq,
      ...offsetPosition(ORIGIN, 0, odometerM),
      headingDeg: 0,
      odometerM,
      trackIndex: 0,
      findings: { quality, aspectRatio: ASPECT_RATIO, detections },
      ...overrides,
    };
  });
  const result = gradeInspection({ orgId: 'org', inspectionId: 'a', captures });
  const segments = result.segmentChunks.flatMap(chunk => chunk.segments);
  return { ...result, segments, grades: segments.map(({ grade }) => grade) };
}

/** Grades one segment whose first images have these detections. */
function gradeImages(...images) {
  return gradeDrive(6, seq => ({
    detections: (images[seq] ?? []).map(buildDetection),
  }));
}

const countDefectIds = ({ ratings }) =>
  new Set(ratings.map(({ defectId }) => defectId)).size;
const getSeverity = detection => gradeImages([detection]).ratings[0].severity;

describe('severity', () => {
  test('rises with the extent', () => {
    const widthsM = [0.2, 0.4, 0.8, 1.2];
    expect(widthsM.map(widthM => getSeverity({ widthM }))).toEqual([
      2, 3, 4, 5,
    ]);
  });

  test('is equal for one pothole near and far', () => {
    expect(getSeverity({ distanceM: 14 })).toBe(getSeverity({ distanceM: 4 }));
  });

  test('does not depend on the confidence', () => {
    expect(getSeverity({ confidence: 0.2 })).toBe(
      getSeverity({ confidence: 1 }),
    );
  });

  test('is lower for a patch than for alligator cracking of equal extent', () => {
    const extent = { widthM: 2, lengthM: 4 };
    expect(getSeverity({ className: 'patch', ...extent })).toBeLessThan(
      getSeverity({ className: 'alligator_crack', ...extent }),
    );
  });
});

describe('defects', () => {
  test('counts a pothole once as the vehicle approaches it', () => {
    const result = gradeImages(
      [{ distanceM: 13 }],
      [{ distanceM: 8 }],
      [{ distanceM: 4 }],
    );
    expect(countDefectIds(result)).toBe(1);
    expect(result.summary).toMatchObject({
      ratingCount: 3,
      defectCountByClass: { pothole: 1 },
    });
    expect(result.grades).toEqual(gradeImages([{ distanceM: 4 }]).grades);
  });

  test('keeps the identity of a defect that one image misses', () => {
    const result = gradeImages([{ distanceM: 12 }], [], [{ distanceM: 4 }]);
    expect(countDefectIds(result)).toBe(1);
  });

  test('keeps the identity of a pothole that is classed as breakup when near', () => {
    const result = gradeImages(
      [{ distanceM: 8 }],
      [{ distanceM: 4, className: 'surface_breakup' }],
    );
    expect(result.summary.defectCountByClass).toEqual({ surface_breakup: 1 });
  });

  test.each([
    ['4 m farther along the road', { distanceM: 8 }],
    ['in the other wheel path', { distanceM: 4, lateralOffsetM: 1.6 }],
    ['of another class', { distanceM: 4, className: 'patch' }],
  ])('separates a defect %s', (_, second) => {
    expect(countDefectIds(gradeImages([{ distanceM: 8 }], [second]))).toBe(2);
  });

  test('separates neighbouring defects in one image', () => {
    expect(countDefectIds(gradeImages([{}, { lateralOffsetM: 0.7 }]))).toBe(2);
  });

  test('positions a rating on the defect, ahead of the camera', () => {
    const { ratings } = gradeImages([{ distanceM: 9.7, lateralOffsetM: 2 }]);
    const expected = offsetPosition(offsetPosition(ORIGIN, 0, 10), 90, 2);
    expect(computeDistanceM(ratings[0], expected)).toBeLessThan(0.1);
  });

  test('positions a box above the assumed horizon within 20 m', () => {
    const box = { x: 0.4, y: 0.3, width: 0.2, height: 0.15 };
    const { ratings } = gradeDrive(1, () => ({
      detections: [{ ...buildDetection(), box }],
    }));
    expect(computeDistanceM(ratings[0], ORIGIN)).toBeLessThan(20);
  });
});

describe('grades', () => {
  test('grades an undamaged road 1.0', () => {
    expect(gradeDrive(11).grades).toEqual([1, 1]);
  });

  test('grades a segment with several large potholes very poor', () => {
    const potholes = [{ widthM: 1.2 }];
    expect(gradeImages(potholes, potholes, potholes).grades).toEqual([5]);
  });

  test.each([
    ['a manhole cover', { className: 'manhole_cover' }],
    ['a possible defect', { isPossible: true }],
  ])('%s is rated but does not worsen the grade', (_, detection) => {
    const { ratings, grades } = gradeImages([detection]);
    expect(ratings).toHaveLength(1);
    expect(grades).toEqual([1]);
  });

  test('a crack along the whole street worsens every segment', () => {
    const crack = buildDetection({
      className: 'longitudinal_crack',
      lengthM: 7,
    });
    const { grades } = gradeDrive(51, () => ({ detections: [crack] }));
    expect(Math.min(...grades)).toBeGreaterThanOrEqual(2);
  });

  test.each([
    { quality: 'dark' },
    { quality: 'overexposed' },
    { quality: 'blurred' },
    { quality: 'obstructed' },
    { findings: null },
  ])('does not rate a segment whose images have %j', overrides => {
    const { grades } = gradeDrive(11, seq => (seq < 4 ? overrides : {}));
    expect(grades).toEqual([null, 1]);
  });

  test('rates a segment with one blurred image', () => {
    const { grades } = gradeDrive(
      6,
      seq => seq === 2 && { quality: 'blurred' },
    );
    expect(grades).toEqual([1]);
  });

  test('does not rate road on which captures were skipped', () => {
    const { grades } = gradeDrive(
      11,
      seq => seq >= 5 && { odometerM: 4 * seq + 40 },
    );
    expect(grades).toEqual([1, null, null, 1]);
  });
});

describe('segments', () => {
  const listRanges = ({ segments }) =>
    segments.map(({ startM, endM }) => [startM, endM]);

  test('end at a track break', () => {
    const result = gradeDrive(12, seq => ({ trackIndex: seq < 8 ? 0 : 1 }));
    expect(listRanges(result)).toEqual([
      [0, 20],
      [20, 28],
      [32, 44],
    ]);
  });

  test('do not fill an implausible odometer jump', () => {
    const result = gradeDrive(2, seq => ({ ...ORIGIN, odometerM: seq * 1e12 }));
    expect(result.segments).toHaveLength(2);
  });

  test('join up across chunks', () => {
    const { segmentChunks } = gradeDrive(300, seq => ({
      odometerM: 4.1 * seq,
    }));
    const last = segmentChunks[0].segments.at(-1);
    const first = segmentChunks[1].segments[0];
    expect(first.startM).toBe(last.endM);
    expect(decodePolyline(first.polyline)[0]).toEqual(
      decodePolyline(last.polyline).at(-1),
    );
  });

  test('are stored in the chunk of their captures when seq has gaps', () => {
    const { segmentChunks } = gradeDrive(6, index => ({ seq: 250 + index }));
    expect(segmentChunks.map(({ segments }) => segments.length)).toEqual([
      0, 1,
    ]);
  });

  test('have a polyline of the start, each capture and the end', () => {
    const [{ polyline, seqs }] = gradeDrive(11).segments;
    expect(decodePolyline(polyline)).toHaveLength(seqs.length + 2);
  });

  test('hold every capture exactly once', () => {
    const { segments } = gradeDrive(23, seq => ({
      trackIndex: Math.floor(seq / 11),
    }));
    expect(segments.flatMap(({ seqs }) => seqs)).toEqual([...Array(23).keys()]);
  });
});

describe('summary', () => {
  const describeMixedDrive = seq => {
    if (seq >= 10) {
      return { findings: null };
    }
    return { detections: seq === 6 ? [buildDetection()] : [] };
  };

  test('totals the metres, previews and mean grade', () => {
    expect(gradeDrive(14, describeMixedDrive).summary).toMatchObject({
      metresByGrade: { 1: 20, 2: 0, 3: 0, 4: 20, 5: 0, notRated: 12 },
      meanGrade: 2.3,
      previewCount: 10,
    });
  });

  test('does not count possible defects', () => {
    const { summary } = gradeImages([{ isPossible: true }]);
    expect(summary.defectCountByClass).toEqual({});
  });

  test('outlines each band of a short drive', () => {
    const { overview } = gradeDrive(14, describeMixedDrive).summary;
    expect(overview.map(({ band }) => band)).toEqual(['1', '4', 'notRated']);
  });

  test('is empty for an inspection without captures', () => {
    expect(gradeDrive(0).summary).toMatchObject({
      meanGrade: null,
      bounds: null,
      overview: [],
    });
  });

  test.each([
    ['unbroken', 30_000],
    ['broken every 60 m', 15],
  ])(
    'stays under 40 kB for a winding 120 km drive, %s',
    (_, capturesPerTrack) => {
      const { summary } = gradeDrive(30_000, seq => ({
        lng: ORIGIN.lng + 0.001 * Math.sin(seq / 20),
        trackIndex: Math.floor(seq / capturesPerTrack),
        detections: seq % 10 === 0 ? [buildDetection()] : [],
      }));
      expect(summary.overview).not.toHaveLength(0);
      expect(JSON.stringify(summary).length).toBeLessThan(40_000);
    },
  );
});
