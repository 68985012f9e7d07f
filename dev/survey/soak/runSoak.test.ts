import { runSoak } from './runSoak';

test('loses and repeats nothing through 240 faults', async () => {
  expect(await runSoak(1, 2000)).toEqual({
    imageCount: 2000,
    faultCount: 240,
    lostCount: 0,
    duplicateCount: 0,
    closedGateTransferCount: 0,
    orphanFileCount: 0,
  });
});
