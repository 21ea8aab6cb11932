import { DEFAULT_PARAMS, PARAM_GROUPS, PARAM_NAMES } from '@/lib/tracking/params';

import {
  dragBy,
  failStorageWrites,
  getButton,
  getSlider,
  openApp,
  openTab,
  readActiveParams,
} from './app-actions';
import { expect, test } from './fixtures';

test('every parameter has a control, and every group resets', async ({ page }) => {
  await openApp(page, { isPro: true });
  await openTab(page, 'Tuning');
  await page.getByRole('radio', { name: 'Linear' }).click();
  for (const slider of await page.getByRole('slider').all()) await slider.press('End');
  for (const toggle of await page.getByRole('switch').all()) await toggle.press('Enter');
  await expect(page.getByTestId('save-status')).toContainText('Saved');

  const params = await readActiveParams(page);
  for (const name of PARAM_NAMES) expect(params[name], name).not.toEqual(DEFAULT_PARAMS[name]);
  expect(Object.values(params.axisInvert)).toEqual(Array(6).fill(true));

  await expect(getButton(page, 'Reset group')).toHaveCount(PARAM_GROUPS.length);
  for (const button of await getButton(page, 'Reset group').all()) await button.press('Enter');
  await expect.poll(() => readActiveParams(page)).toEqual(DEFAULT_PARAMS);
});

test('a conflict shows a message and is not saved until it is resolved', async ({ page }) => {
  await openApp(page, { presets: { Default: { gainMax: 1.2 } } });
  await openTab(page, 'Tuning');
  await getSlider(page, 'Aim gain').press('End');
  await expect(page.getByRole('alert')).toContainText('Glance gain must be at least Aim gain');
  await expect(page.getByTestId('save-status')).toContainText('Not saved');
  await expect(page.getByRole('img', { name: /Gain is 1.00×/ })).toBeVisible();

  await dragBy(getSlider(page, 'Glance gain'), { x: 150, y: 0 });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => readActiveParams(page)).toMatchObject({ gainMin: 1.5, gainMax: 4 });
});

test('an edit survives leaving the app before its debounced save', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tuning');
  await getButton(page, 'Increase Glance gain').click();
  await page.reload();
  expect((await readActiveParams(page)).gainMax).toBe(3.05);
});

test('a failed save is shown, and Try again stores the edit', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tuning');
  const restoreStorage = await failStorageWrites(page);
  await getButton(page, 'Increase Glance gain').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await restoreStorage();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await readActiveParams(page)).gainMax).toBe(3.05);
});

test('presets are created, duplicated, renamed, deleted and switched', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Presets');
  await getButton(page, 'Add Space').click();
  await expect(page.getByLabel('Name')).toHaveValue('Space');
  await page.getByLabel('Name').fill('  🏁 ル・マン ');
  await page.getByRole('radio', { name: 'Racing' }).click();
  await getButton(page, 'Create').click();
  await expect.poll(() => readActiveParams(page)).toMatchObject({ gainMin: 0.6, gainMax: 2 });

  await getButton(page, 'Edit 🏁 ル・マン').click();
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Edit 🏁 ル・マン 2').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox').fill(' ');
  await expect(getButton(page, 'Rename')).toBeDisabled();
  await page.getByRole('textbox').fill('Rally');
  await page.getByRole('textbox').press('Enter');

  await getButton(page, 'Edit 🏁 ル・マン').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Another preset becomes active');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('radio', { name: 'Default' })).toBeChecked();

  await page.reload();
  await getButton(page, 'Switch preset, now Default').click();
  await expect(page.getByRole('radio')).toHaveText([/Default/, /Rally/]);
  await page.getByRole('radio', { name: 'Rally' }).click();
  await expect(getButton(page, 'Switch preset, now Rally')).toBeVisible();
});
