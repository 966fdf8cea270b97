export const PRIVACY_STATEMENT = {
  title: 'Privacy',
  sections: [
    {
      heading: 'We collect nothing',
      text: 'Quarter Turn has no account, server, analytics or ads. Your photos, numbers and notes are stored on this phone, and stay out of iCloud and Google backups.',
    },
    {
      heading: 'Your phone does the work',
      text: 'Listening for your phrase, aligning photos and removing backgrounds all happen on this phone. Audio is never recorded or sent anywhere.',
    },
    {
      heading: 'Sharing is your call',
      text: 'Something leaves the app only when you save, export or back it up, send it to your coach, or connect a coach folder. It goes through your own mail and cloud accounts.',
    },
    {
      heading: 'Payments',
      text: 'Your app store handles the subscription. We never see your payment details.',
    },
  ],
};

export const SUBSCRIPTION_TERMS = {
  title: 'Terms',
  sections: [
    {
      heading: 'The subscription',
      text: 'Premium is an auto-renewing subscription, charged to your app store account at the price shown when you confirm.',
    },
    {
      heading: 'Renewing and canceling',
      text: 'It renews for the same period unless you cancel at least 24 hours before that period ends. Cancel any time on your store’s subscription page. Refunds follow your store’s policy.',
    },
    {
      heading: 'If it ends',
      text: 'You keep every show, photo and number, and can still view, compare and back them up.',
    },
    {
      heading: 'Not medical advice',
      text: 'Quarter Turn records your progress. Talk to a qualified professional about diet, training and health.',
    },
  ],
};
