import {
  decodePolyline,
  MAX_TRACK_POLYLINE_COUNT,
  offsetPosition,
} from '@kerbline/contract';
import { createTrackBuilder } from './trackBuilder';

const START = { lat: 47, lng: 9 };

test('reduces a straight road to its two ends', () => {
  const track = createTrackBuilder();

  for (let seq = 0; seq < 500; seq++) {
    track.addCapture({ ...offsetPosition(START, 0, seq * 4), trackIndex: 0 });
  }

  expect(decodePolyline(track.encodeLines()[0])).toHaveLength(2);
});

test('keeps within the limit on track parts', () => {
  const track = createTrackBuilder();

  for (
    let trackIndex = 0;
    trackIndex <= MAX_TRACK_POLYLINE_COUNT;
    trackIndex++
  ) {
    track.addCapture({ ...START, trackIndex });
  }

  expect(track.encodeLines()).toHaveLength(MAX_TRACK_POLYLINE_COUNT);
});
