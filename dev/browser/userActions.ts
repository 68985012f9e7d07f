import type { Locator, Page } from 'playwright-core';
import type { TextMatcher, UserActions } from './scenario';

export function createUserActions(page: Page): UserActions {
  // Inactive tabs and covered screens stay mounted inside an aria-hidden container.
  const reachable = page.locator(
    ':visible:not([aria-hidden="true"] *, [inert] *)',
  );
  const findElement = (text: TextMatcher): Locator =>
    page
      .getByText(text, { exact: true })
      .or(page.getByLabel(text, { exact: true }))
      .and(reachable)
      .last();
  return {
    tap: text => findElement(text).click(),
    fill: (label, value) =>
      page
        .getByLabel(label, { exact: true })
        .and(reachable)
        .and(page.locator('input, textarea'))
        .last()
        .fill(value),
    waitForText: (text, timeout) => findElement(text).waitFor({ timeout }),
    scrollTo: text =>
      findElement(text).evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      ),
  };
}
