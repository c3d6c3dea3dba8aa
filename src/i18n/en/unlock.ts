export const unlock = {
  offer: { title: 'Unlock all 100 poems', subtitle: 'Buy once, keep for good' },
  owned: { title: 'All 100 poems are yours', subtitle: 'Thank you for your purchase' },
  benefits: {
    poems: { title: 'Poems 21–100', subtitle: '80 more poems to study and play' },
    courses: {
      title: 'Syllable and season courses',
      subtitle: 'One syllable, autumn, love and more',
    },
    master: { title: 'Play the master poet', subtitle: 'The toughest opponent' },
    reciter: { title: 'Unlimited reciter', subtitle: 'As many readings a day as you like' },
  },
  terms: { oneTime: 'Pay once', noSubscription: 'No subscription', noAdvertising: 'No ads' },
  loadingPrice: 'Checking the price',
  buy: 'Buy for {{price}}',
  restore: 'Restore purchase',
  restoring: 'Restoring your purchase',
  continue: 'Continue',
  staysUnlocked: 'Your unlock stays active on this device.',
  notices: {
    owned: { title: 'Purchase restored', message: 'Everything is ready to use.' },
    pending: {
      title: 'Waiting for approval or payment',
      message: 'Everything unlocks once it goes through. You can close this screen.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message: 'Check that you are signed in to the store account that made the purchase.',
    },
    unreachable: {
      title: 'Store unreachable, try again',
      message: 'Check your connection. If you have already paid, you will not pay twice.',
    },
    unavailable: {
      title: 'Purchases are not available',
      message: 'Check that this device allows purchases and is signed in to the store.',
    },
    rejected: {
      title: 'The purchase did not go through',
      message: 'Check your payment method. If you were charged, choose “Restore purchase”.',
    },
    saveFailed: {
      title: 'The purchase could not be saved',
      message: 'Free up some storage and try again. You will not pay twice.',
    },
  },
} as const;
