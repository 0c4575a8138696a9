export const app = {
  tabs: {
    Home: 'Home',
    History: 'History',
    Sell: 'Sell',
    Requests: 'Requests',
    Businesses: 'Businesses',
    Profile: 'Profile',
  },
  roles: {
    admin: 'Network admin',
    distributor: 'Distributor',
    seller: 'Seller',
  },
  offlineBanner: {
    data: 'You are offline. Showing saved data.',
    form: 'You are offline. What you typed is kept.',
  },
  notSavedTitle: 'This isn’t saved on your phone',
  notSavedMessage: 'It will load as soon as you are back online.',
  savedRowsOnly:
    'These are the matches saved on this phone. There may be more.',
  noResponse: 'We couldn’t reach Ramal. Check your connection and try again.',
  unexpectedError: 'Something went wrong. Try again.',
  crashTitle: 'Something went wrong',
  crashMessage:
    'If you were making a sale or a transfer, check History before repeating it.',
  synced: 'Synced {{relativeTime}}',
  lastSyncedToday: 'Last synced today, {{time}}',
  lastSynced: 'Last synced {{dateTime}}',
  age: { now: 'Now', minutes: '{{minutes}} min', hours: '{{hours}} h' },
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  yesterday: 'yesterday',
  onDay: 'on {{day}}',
} as const;
