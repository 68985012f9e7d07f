import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { sizes, textVariants } from '../../src/theme/metrics';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The rules that also hold on a phone. The others concern documents, keyboards and HTML. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'empty-heading',
  'label',
  'nested-interactive',
  'role-img-alt',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  return page.evaluate(async rules => {
    const { violations } = await window.axe.run(
      { exclude: '.status-bar' },
      {
        runOnly: rules,
        resultTypes: ['violations'],
        selectors: false,
        elementRef: true,
      },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ element, html, failureSummary }) =>
          `${id} at "${element?.textContent || html}": ${failureSummary}`,
      ),
    );
  }, AXE_RULES);
}

function findControlProblems(page: Page): Promise<string[]> {
  // react-native-web gives every Pressable a tabindex.
  return page.locator('[tabindex="0"]:not(canvas):visible').evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap(control => {
        const { ariaLabel, offsetHeight, offsetWidth, role } = control;
        const name = `control "${ariaLabel ?? control.textContent}"`;
        if (role === null) {
          return `${name} has no role`;
        }
        return Math.min(offsetWidth, offsetHeight) < minSize
          ? `${name} measures ${offsetWidth}x${offsetHeight}, expected at least ${minSize}`
          : [];
      }),
    sizes.target,
  );
}

function findTextProblems(page: Page): Promise<string[]> {
  return page
    .locator('div[data-max-font-scale]:visible, h1:visible')
    .evaluateAll(
      (texts, minFontSize) =>
        texts.flatMap(text => {
          const name = `text "${text.textContent}"`;
          const { fontSize } = getComputedStyle(text);
          if (parseFloat(fontSize) < minFontSize) {
            return `${name} has fontSize ${fontSize}, expected at least ${minFontSize}`;
          }
          const { left, right } = text.getBoundingClientRect();
          // A radio group of chips scrolls sideways, and a map pans.
          const canPan = text.closest('[role="radiogroup"], .town-map');
          return !canPan && (left < -1 || right > window.innerWidth + 1)
            ? `${name} extends beyond the screen`
            : [];
        }),
      textVariants.caption.fontSize,
    );
}

/** Checks the names, roles, states, contrast and sizes of what `page` shows. */
export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findControlProblems(page)),
    ...(await findTextProblems(page)),
  ];
}
