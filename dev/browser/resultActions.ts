import type { ScenarioContext } from './scenario';

export async function openSchoolRoutes({
  tap,
}: ScenarioContext): Promise<void> {
  await tap('Uploads');
  await tap(/^School routes, /);
}

export async function openWorstSegment({
  page,
}: ScenarioContext): Promise<void> {
  await page
    .getByRole('button', { name: /defects?, / })
    .first()
    .click();
}

/** The row can be below the collapsed panel, where a tap does not reach. */
export async function openFirstImage({ page }: ScenarioContext): Promise<void> {
  await page.getByLabel('View images from the start').dispatchEvent('click');
}
