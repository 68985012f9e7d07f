import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { nameRecordings } from './nameRecordings';

function createPhone(findRoadName) {
  const phone = new VirtualPhone();
  nameRecordings(phone.services, { findRoadName });
  return phone;
}

test('takes the name of the first named road', async () => {
  const phone = createPhone(
    jest
      .fn()
      .mockReturnValueOnce(null)
      .mockReturnValueOnce('High Street')
      .mockReturnValue('Mill Road'),
  );

  await phone.recordInspection(10);

  expect(phone.inspections[0].name).toBe('High Street');
});

test('keeps the name that the driver typed', async () => {
  const phone = createPhone(() => 'High Street');
  await phone.services.recorder.start('North district');

  await phone.recordInspection(10);

  expect(phone.inspections[0].name).toBe('North district');
});

test('cuts a road name to the length of an inspection name', async () => {
  const phone = createPhone(() => 'A'.repeat(200));

  await phone.recordInspection(10);

  expect(phone.inspections[0].name).toHaveLength(80);
});
