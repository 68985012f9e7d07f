import type { ScenarioContext } from './scenario';

/** Starts a recording from the Assess tab, drives `distanceM` and parks. */
export async function startAndDrive(
  { control, tap, waitForText }: ScenarioContext,
  distanceM: number,
): Promise<void> {
  await tap('Start');
  await waitForText('Recording');
  await control(async (phone, metres) => {
    await phone.drive(metres);
    await phone.park();
  }, distanceM);
}
