import type { Billing, BillingError, BillingResult, Purchase } from '@/lib/services';
import type {
  StoreFailure,
  StoreModule,
  StoreTransaction,
  VerifiedTransaction,
} from '@/modules/store/store-module';

const BILLING_ERRORS: Record<StoreFailure, BillingError> = {
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'unavailable',
  unknownError: 'failed',
};

const FAILED_RESULT: BillingResult = { ok: false, error: 'failed' };

function convertTransaction({ id, purchaseTimeS }: VerifiedTransaction): Purchase {
  return { transactionId: id, purchasedAt: new Date(purchaseTimeS * 1000).toISOString() };
}

/** `productId` names the non-consumable that unlocks Pro. */
export function createBilling(store: StoreModule, productId: string): Billing {
  function grantsPro(transaction: StoreTransaction): transaction is VerifiedTransaction {
    return transaction.isVerified && transaction.productId === productId && !transaction.isRevoked;
  }

  async function getPurchase(): ReturnType<Billing['getPurchase']> {
    const entitlement = (await store.getCurrentEntitlements()).find(grantsPro);
    if (entitlement) return convertTransaction(entitlement);

    // A missing entitlement does not prove a refund: the player may be signed out or offline.
    const latestTransaction = await store.getLatestTransaction(productId);
    return latestTransaction?.isVerified && latestTransaction.isRevoked ? 'revoked' : 'unknown';
  }

  async function purchasePro(): Promise<BillingResult> {
    const result = await store.purchaseProduct(productId);
    if (result.status !== 'success') return { ok: false, error: BILLING_ERRORS[result.status] };
    if (!grantsPro(result.transaction)) return FAILED_RESULT;
    return { ok: true, ...convertTransaction(result.transaction) };
  }

  async function restorePurchase(): Promise<BillingResult> {
    const status = await store.syncTransactions();
    if (status !== 'success') return { ok: false, error: BILLING_ERRORS[status] };
    const purchase = await getPurchase();
    if (typeof purchase === 'string') return { ok: false, error: 'notPurchased' };
    return { ok: true, ...purchase };
  }

  return {
    getPrice: () => store.getDisplayPrice(productId),
    purchasePro: () => purchasePro().catch(() => FAILED_RESULT),
    restore: () => restorePurchase().catch(() => FAILED_RESULT),
    getPurchase: () => getPurchase().catch(() => 'unknown'),
    subscribe: (onChange) => {
      const subscription = store.addListener('onStoreTransactionUpdate', () => onChange());
      return () => subscription.remove();
    },
  };
}
