import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('paywall', {
  title: 'Every lens, every look',
  subscribedTitle: 'You have every lens',
  focalBenefit: '50, 85 and 135 mm',
  colorBenefit: 'All six moods and colour grading',
  extrasBenefit: 'Watermark control, and no ads',
  monthlyPrice: '{price} a month',
  billedMonthly: 'Billed every month',
  saving: 'Save {percent}%',
  subscribe: 'Subscribe',
  renewal: 'Renews automatically. Cancel any time.',
  restore: 'Restore',
  manage: 'Manage subscription',
  manageFailed: 'The store’s page could not be opened',
  done: 'Done',
  unavailableTitle: 'Subscriptions aren’t available',
  unavailableBody: 'For now, an ad unlocks everything for 30 minutes.',
  unreachableTitle: 'Couldn’t reach the store',
  unreachableBody: 'Check your connection and try again.',
  pending:
    'Your purchase is waiting for approval. Everything unlocks once the store confirms it.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  unavailable: 'The store can’t take purchases right now. Try again later.',
  failed: 'The store didn’t answer. Check your connection and try again.',
  nothingToRestore: 'No subscription was found for this store account.',
});
