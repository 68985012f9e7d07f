import type { WorkOrder } from '@kerbline/contract';
import assert from 'node:assert/strict';
import { buildSyncedRecord } from '../../../src/services/workOrders/workOrderRecord';
import { writeRecord } from '../../../src/store/storedRecord';
import { FakeStorageProvider } from '../../fakes/FakeStorageProvider';
import { CITY_CENTER, generateCityOrders } from '../../workOrders/fixtures';
import { readServiceRequests } from '../../workOrders/readServiceRequests';
import { TOWN_CENTER } from '../../world/town';
import type { Scenario, ScenarioContext } from '../scenario';

const GENERATED_ORDER_COUNT = 8368;
const MAX_MARKER_COUNT = 150;
const MAX_MOUNTED_ROW_COUNT = 40;
const ORDER_LABEL_PATTERN = /, (Low|Medium|High|Urgent|highest) priority/;

/** The preview's map has only the generated town, which is this much smaller than the city. */
const TOWN_SCALE = 0.12;

function moveIntoTown(order: WorkOrder): WorkOrder {
  return {
    ...order,
    lat: TOWN_CENTER.lat + (order.lat - CITY_CENTER.lat) * TOWN_SCALE,
    lng: TOWN_CENTER.lng + (order.lng - CITY_CENTER.lng) * TOWN_SCALE,
  };
}

/** Writes to the phone's storage directly: through the emulator, each order would run the history trigger. */
async function storeCityOrders({ control }: ScenarioContext): Promise<number> {
  const csvPath = process.env.SERVICE_REQUESTS_CSV;
  const orders = csvPath
    ? readServiceRequests(csvPath)
    : generateCityOrders(GENERATED_ORDER_COUNT).map(moveIntoTown);
  const storage = new FakeStorageProvider().openStorage('workOrders');
  orders.forEach(order =>
    writeRecord(storage, order.id, buildSyncedRecord(order)),
  );
  await control(
    (phone, serializedRecords) => {
      const phoneStorage =
        phone.user.context.userStorage.openStorage('workOrders');
      const records: [string, string][] = JSON.parse(serializedRecords);
      records.forEach(([key, text]) => phoneStorage.set(key, text));
      phone.restartApp();
    },
    JSON.stringify(orders.map(({ id }) => [id, storage.getString(id)])),
  );
  return orders.length;
}

export const scenarios: Scenario[] = [
  {
    name: 'city',
    async run(context) {
      const { capture, page, tap, waitForText } = context;
      const orderElements = page.getByLabel(ORDER_LABEL_PATTERN);
      const orderCount = await storeCityOrders(context);
      await tap('Work Orders');
      await waitForText(
        new RegExp(`^${orderCount.toLocaleString('en')} orders`),
        120_000,
      );
      await capture('list');

      await orderElements.nth(2).hover();
      await page.mouse.wheel(0, 300_000);
      await capture('list-scrolled');
      const rowCount = await orderElements.count();
      assert(rowCount <= MAX_MOUNTED_ROW_COUNT, `${rowCount} rows are mounted`);

      await tap('Map');
      await waitForText(/highest priority/);
      await capture('map');
      const markerCount = await orderElements.count();
      assert(
        markerCount <= MAX_MARKER_COUNT,
        `${markerCount} markers are mounted`,
      );
      console.log(JSON.stringify({ orderCount, rowCount, markerCount }));
    },
  },
];
