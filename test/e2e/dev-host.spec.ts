import { expect, test } from '@/test/e2e/fixtures';

test.describe('initial switches', () => {
  test.use({ initialSwitches: { isWifiOff: true } });

  test('a reload restores them and keeps the store record', async ({ page, standIns }) => {
    await page.goto('/');
    await standIns.set({ isWifiOff: false, storeRecord: 'purchased' });
    await page.reload();

    expect(await standIns.getState()).toMatchObject({ isWifiOff: true, storeRecord: 'purchased' });
  });
});
