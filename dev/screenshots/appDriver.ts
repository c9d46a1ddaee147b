import type { Locator, Page } from '@playwright/test';
import type { Dependencies } from '@/functions/src/dependencies';

type Name = string | RegExp;

/** Drives the browser preview by the labels that a screen reader would speak. */
export interface AppDriver {
  page: Page;
  dependencies: Dependencies;
  press: (...labels: Name[]) => Promise<void>;
  type: (label: Name, text: string) => Promise<void>;
  /** Waits for `expectedText`, then saves the screen. */
  capture: (name: string, expectedText?: Name) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Makes the requests whose URL matches `pattern` fail or stall while `perform` runs. */
  interruptRequests: (
    pattern: RegExp,
    fault: 'fail' | 'stall',
    perform: () => Promise<void>,
  ) => Promise<void>;
}

export type Tour = (app: AppDriver) => Promise<void>;

export function createAppDriver(
  page: Page,
  dependencies: Dependencies,
  saveScreen: (name: string) => Promise<void>,
): AppDriver {
  const findByLabel = (label: Name): Locator =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  return {
    page,
    dependencies,
    async press(...labels) {
      for (const label of labels) await findByLabel(label).click();
    },
    type: (label, text) => findByLabel(label).fill(text),
    async capture(name, expectedText) {
      if (expectedText)
        await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
      await saveScreen(name);
    },
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    async interruptRequests(pattern, fault, perform) {
      await page.route(pattern, (route) => (fault === 'fail' ? route.abort() : undefined));
      await perform();
      await page.unroute(pattern);
    },
  };
}
