import type { NoticeContent } from '@/components/ui/notice';
import type { PurchaseStatus } from '@/lib/billing/purchase-store';

export const PRO_UNLOCKED_NOTICE: NoticeContent = {
  tone: 'success',
  symbol: 'check-decagram',
  title: 'Pro is unlocked',
  detail: 'Thank you. Every control in Tuning is yours.',
};

export const PURCHASE_NOTICES: Record<PurchaseStatus, NoticeContent | null> = {
  idle: null,
  purchasing: {
    tone: 'info',
    symbol: 'timer-sand',
    title: 'Waiting for the App Store',
    detail: 'Confirm the purchase when it asks.',
  },
  restoring: {
    tone: 'info',
    symbol: 'timer-sand',
    title: 'Checking your purchases',
    detail: 'The App Store may ask you to sign in.',
  },
  timedOut: {
    tone: 'warning',
    symbol: 'clock-alert',
    title: 'The App Store is taking too long',
    detail: 'If it still goes through, Pro unlocks by itself. You can also try again.',
  },
  pending: {
    tone: 'info',
    symbol: 'account-clock',
    title: 'Awaiting approval',
    detail: 'Pro unlocks by itself once your family organizer or bank approves the purchase.',
  },
  cancelled: {
    tone: 'subdued',
    symbol: 'close-circle',
    title: 'Cancelled',
    detail: 'You weren’t charged.',
  },
  failed: {
    tone: 'error',
    symbol: 'alert-circle',
    title: 'That didn’t go through',
    detail: 'Check your Apple Account and payment method in Settings, then try again.',
  },
  unavailable: {
    tone: 'error',
    symbol: 'cloud-off-outline',
    title: 'The App Store is unavailable',
    detail: 'Check your connection and that in-app purchases are allowed, then try again.',
  },
  notPurchased: {
    tone: 'warning',
    symbol: 'account-search',
    title: 'Nothing to restore',
    detail: 'This Apple Account hasn’t bought Pro. If another one did, sign in with that.',
  },
};
