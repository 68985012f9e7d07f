import { parseArgs } from 'node:util';
import { reportScriptError, StartupError } from '../backend/startupError';
import { replayTrace } from '../survey/replayTrace';
import { readTrace } from '../traces/readTrace';

const USAGE = 'Usage: replay-trace TRACE.csv [--camera-latency-ms 80]';

async function printCaptures(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'camera-latency-ms': { type: 'string', default: '80' } },
  });
  const cameraLatencyMs = Number(values['camera-latency-ms']);
  if (positionals.length !== 1) {
    throw new StartupError(USAGE);
  }
  if (!Number.isFinite(cameraLatencyMs) || cameraLatencyMs < 0) {
    throw new StartupError(
      `--camera-latency-ms is "${values['camera-latency-ms']}"; expected a number from 0`,
    );
  }
  const fixes = await readTrace(positionals[0]);
  const captures = await replayTrace(fixes, cameraLatencyMs);
  const rows = captures.map(({ seq, takenAt, lat, lng }) =>
    [seq, takenAt, lat, lng].join(','),
  );
  console.log(['seq,taken_at_ms,lat,lng', ...rows].join('\n'));
}

printCaptures().catch(reportScriptError);
