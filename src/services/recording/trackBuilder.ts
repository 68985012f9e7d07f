import {
  encodePolyline,
  MAX_TRACK_POLYLINE_COUNT,
  simplifyLine,
  type CaptureMetadata,
  type LatLng,
} from '@kerbline/contract';

const TOLERANCE_M = 1.5;
/** Positions are simplified in batches, which keeps the cost per capture constant. */
const BATCH_SIZE = 50;

/** The simplified line through a recording's captures. */
export interface TrackBuilder {
  addCapture(capture: LatLng & Pick<CaptureMetadata, 'trackIndex'>): void;
  /** One line per unbroken part. */
  getLines(): readonly (readonly LatLng[])[];
  /** Beyond the contract's limit on parts, the shortest are left out. */
  encodeLines(): string[];
}

export function createTrackBuilder(): TrackBuilder {
  const lines: LatLng[][] = [];
  let lastTrackIndex: number | null = null;
  let batchLength = 0;

  return {
    addCapture({ lat, lng, trackIndex }) {
      if (trackIndex !== lastTrackIndex) {
        lastTrackIndex = trackIndex;
        batchLength = 0;
        lines.push([]);
      }
      const line = lines[lines.length - 1];
      line.push({ lat, lng });
      batchLength++;
      if (batchLength === BATCH_SIZE) {
        line.push(...simplifyLine(line.splice(-BATCH_SIZE), TOLERANCE_M));
        batchLength = 1;
      }
    },
    getLines: () => lines,
    encodeLines() {
      const keptLines = new Set(
        [...lines]
          .sort((left, right) => right.length - left.length)
          .slice(0, MAX_TRACK_POLYLINE_COUNT),
      );
      return lines
        .filter(line => keptLines.has(line))
        .map(line => encodePolyline(simplifyLine(line, TOLERANCE_M)));
    },
  };
}
