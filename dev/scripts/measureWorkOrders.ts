import { existsSync } from 'node:fs';
import { reportScriptError, StartupError } from '../backend/startupError';
import { measureWorkOrders } from '../workOrders/measureWorkOrders';
import { readServiceRequests } from '../workOrders/readServiceRequests';

async function printFigures(): Promise<void> {
  const [csvPath, ...otherArguments] = process.argv.slice(2);
  if (!csvPath || otherArguments.length > 0) {
    throw new StartupError('Usage: measure-work-orders REQUESTS.csv');
  }
  if (!existsSync(csvPath)) {
    throw new StartupError(`${csvPath} does not exist`);
  }
  console.log(
    JSON.stringify(await measureWorkOrders(readServiceRequests(csvPath))),
  );
}

printFigures().catch(reportScriptError);
