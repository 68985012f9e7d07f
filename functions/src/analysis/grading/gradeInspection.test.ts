import {
  buildDetection,
  gradeDrive,
  gradeImages,
  ORIGIN,
} from '../../../../__tests__/support/testDrives';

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
