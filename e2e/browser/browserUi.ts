import { expect, type Locator, type Page } from '@playwright/test';
import type { Text, Ui } from '../support/stage';

const CONTROLS = 'button, [role=button], [role=radio], [role=checkbox], [role=tab]';

export function findControl(page: Page, name: Text): Locator {
  const controls = page.locator(CONTROLS);
  const byName = controls.and(page.getByLabel(name, { exact: true }));
  const byText = controls.filter({ has: page.getByText(name, { exact: true }) });
  const inFront = page.locator('body:not(:has([aria-modal])) *, [aria-modal] *');
  return shown(page, byName.or(byText).and(inFront)).first();
}

/** A tab that is not the active one stays laid out, under `aria-hidden`. */
function shown(page: Page, locator: Locator): Locator {
  return locator.and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
}

function readDeviceStore(): Promise<string> {
  return new Promise((resolve) => {
    const opening = indexedDB.open('attendance');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('entries').objectStore('entries').getAll();
      reading.onsuccess = () => resolve([...reading.result, ...Object.values(localStorage)].join('\n'));
    };
  });
}

export function browserUi(page: Page, url: string): Ui {
  const text = (wanted: Text): Locator => shown(page, page.getByText(wanted));
  const field = (label: string): Locator =>
    shown(page, page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).last();
  return {
    launch: async (path = '/') => void (await page.goto(url + path)),
    tap: (name) => findControl(page, name).click(),
    type: (label, typed) => field(label).fill(typed),
    pick: (label, value) => field(label).fill(value),
    see: (wanted) => expect(text(wanted).first()).toBeVisible(),
    seeNo: (wanted) => expect(text(wanted)).toHaveCount(0),
    seeInOrder: (texts) => expect(shown(page, page.locator('[dir=auto]'))).toContainText(texts),
    async seeControl(name, { checked, disabled } = {}) {
      const control = findControl(page, name);
      await expect(control).toBeVisible();
      if (checked !== undefined) await expect(control).toBeChecked({ checked });
      if (disabled !== undefined) await expect(control).toBeEnabled({ enabled: !disabled });
    },
    seeValue: (label, value) => expect(field(label)).toHaveValue(value),
    openNotice: (wanted) =>
      page.getByRole('status').filter({ hasText: wanted }).getByRole('button', { name: 'Open' }).click(),
    async setOffline(offline) {
      if (offline) await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
      await page.context().setOffline(offline);
    },
    storedOnDevice: () => page.evaluate(readDeviceStore),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}
