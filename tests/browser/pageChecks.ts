import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns an array that receives the directive of each CSP violation. */
export async function recordCspViolations(page: Page) {
  const directives: string[] = [];
  await page.exposeFunction('reportViolation', (directive: string) => directives.push(directive));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => reportViolation(event.violatedDirective))",
  );
  return directives;
}

export async function listAxeViolations(page: Page) {
  // The legacy mode does not open a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ preload: false })
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ target }) => target).join()}`);
}

export function listOverflowingElements(page: Page) {
  return page
    .locator('html, section, form, .panel, .address, .option, .post')
    .evaluateAll((elements) =>
      elements
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
        .map(({ tagName }) => tagName),
    );
}
