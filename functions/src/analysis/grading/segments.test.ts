import { decodePolyline } from '@kerbline/contract';
import { gradeDrive, ORIGIN } from '../../../../__tests__/support/testDrives';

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
