export const privacy = {
  title: 'Privacy and your data',
  noticeTitle: 'Privacy notice',
  introduction:
    'Ramal keeps only what the network needs to work, and always sends it encrypted.',
  topics: {
    person: {
      title: 'About you',
      text: 'Your name, phone, e-mail and language, to sign you in and contact you. Nobody can read your password or PIN.',
    },
    business: {
      title: 'Your business',
      text: 'Its name, tax ID, contact and city, to identify it in the network.',
    },
    transactions: {
      title: 'Sales and balance',
      text: 'Amounts, notes and your customers’ numbers, to deliver each sale and resolve claims.',
    },
    device: {
      title: 'Your phone',
      text: 'Its model and when it was last used, so you can sign it out. Never your location, contacts or photos.',
    },
    recipients: {
      title: 'Who sees it',
      text: 'Your distributor and the network’s admins. The top-up provider gets each sale’s number and amount. Nothing is sold or used for ads.',
    },
    retention: {
      title: 'For how long',
      text: 'Until you request deletion. We erase it {{days}} days later and keep the amounts, without your name.',
    },
  },
  export: 'Get a copy of my data',
  exportHint:
    'The copy has your latest {{limit}} transactions and notifications. For older transactions, export History to Excel.',
  exportFileName: 'ramal-my-data.json',
  deletion: {
    request: 'Request data deletion',
    title: 'Delete your account and data?',
    message:
      'Your account is deactivated right now, on every device. In {{days}} days your personal data is erased for good. Until then, the network admin can cancel the request.',
    balanceWarning:
      'Your business still has {{amount}}. It stays with the business until it is settled with you.',
    debtWarning:
      'Your business owes {{amount}}. Deleting your account does not cancel the debt.',
    confirm: 'Delete my account',
  },
} as const;
