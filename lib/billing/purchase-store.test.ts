import { expect, test, vi } from 'vitest';

import { STAND_IN_PURCHASE } from '@/dev/stand-ins/billing';
import type { BillingResult } from '@/lib/services';
import { advanceTime, launchSimulatedApp, type SimulatedApp } from '@/test/support/simulated-app';

function summarizeBilling({ stores }: SimulatedApp) {
  return {
    status: stores.purchase.getState().status,
    isPro: stores.entitlement.getState().value.pro,
  };
}

/** Makes each purchase wait until the test calls its element of the returned array. */
function deferPurchases(app: SimulatedApp) {
  const resolvers: ((result: BillingResult) => void)[] = [];
  vi.spyOn(app.services.billing, 'purchasePro').mockImplementation(
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  return resolvers;
}

test('a purchase stores the entitlement', async () => {
  const app = await launchSimulatedApp();
  await app.stores.purchase.getState().purchase();
  await advanceTime(0);
  expect(await app.readStoredValue('owlturn.entitlement')).toEqual({
    pro: true,
    ...STAND_IN_PURCHASE,
  });
});

test.each(['cancelled', 'failed', 'unavailable', 'pending'] as const)(
  'a purchase that is %s keeps the locks',
  async (purchaseOutcome) => {
    const app = await launchSimulatedApp({ switches: { purchaseOutcome } });
    await app.stores.purchase.getState().purchase();
    expect(summarizeBilling(app)).toEqual({ status: purchaseOutcome, isPro: false });
  },
);

test('a double press buys once, times out after 30 s, and still unlocks on a late success', async () => {
  const app = await launchSimulatedApp();
  const resolvers = deferPurchases(app);
  const { purchase } = app.stores.purchase.getState();
  void purchase();
  void purchase();
  await advanceTime(29.9);
  expect([resolvers.length, summarizeBilling(app).status]).toEqual([1, 'purchasing']);
  await advanceTime(0.1);
  expect(summarizeBilling(app)).toEqual({ status: 'timedOut', isPro: false });

  resolvers[0]!({ ok: true, ...STAND_IN_PURCHASE });
  await advanceTime(0);
  expect(summarizeBilling(app)).toEqual({ status: 'idle', isPro: true });
});

test('the late failure of an earlier purchase does not end the current one', async () => {
  const app = await launchSimulatedApp();
  const resolvers = deferPurchases(app);
  void app.stores.purchase.getState().purchase();
  await advanceTime(31);
  void app.stores.purchase.getState().purchase();
  resolvers[0]!({ ok: false, error: 'failed' });
  await advanceTime(0);
  expect(summarizeBilling(app).status).toBe('purchasing');
});

test('an approval unlocks, and a refund locks again', async () => {
  const app = await launchSimulatedApp({ switches: { purchaseOutcome: 'pending' } });
  await app.stores.purchase.getState().purchase();
  app.switches.setState({ storeRecord: 'purchased' });
  await advanceTime(0);
  expect(summarizeBilling(app)).toEqual({ status: 'idle', isPro: true });
  app.switches.setState({ storeRecord: 'revoked' });
  await advanceTime(0);
  expect(summarizeBilling(app).isPro).toBe(false);
});

test.each([
  { isPro: true, switches: { purchaseOutcome: 'unavailable' }, expectedPro: true },
  { isPro: true, switches: { storeRecord: 'revoked' }, expectedPro: false },
  { isPro: false, switches: { storeRecord: 'purchased' }, expectedPro: true },
] as const)(
  'at launch, stored pro $isPro with $switches becomes $expectedPro',
  async ({ expectedPro, ...options }) => {
    expect(summarizeBilling(await launchSimulatedApp(options)).isPro).toBe(expectedPro);
  },
);

test('restore reports when there is nothing to restore', async () => {
  const app = await launchSimulatedApp();
  await app.stores.purchase.getState().restore();
  expect(summarizeBilling(app)).toEqual({ status: 'notPurchased', isPro: false });
});

test('loadPrice reports an unavailable store, and recovers', async () => {
  const { stores, switches } = await launchSimulatedApp({
    switches: { purchaseOutcome: 'unavailable' },
  });
  await stores.purchase.getState().loadPrice();
  expect(stores.purchase.getState()).toMatchObject({ status: 'unavailable', price: null });
  switches.setState({ purchaseOutcome: 'success' });
  await stores.purchase.getState().loadPrice();
  expect(stores.purchase.getState()).toMatchObject({ status: 'idle', price: '$4.99' });
});
