export const sale = {
  target: { phone: 'Number', account: 'Account' },
  product: 'Product',
  quantity: 'Quantity',
  date: 'Date',
  reference: 'Reference',
  customerPays: 'Your customer pays',
  youPay: 'You pay',
  youEarn: 'You earn',
  balanceAfter: 'Balance after the sale',
  creditLeft: 'Credit left',
  pinCount_one: '{{count}} PIN',
  pinCount_other: '{{count}} PINs',
  amountToTarget: '{{amount}} to {{target}}',
  form: {
    phone: 'Phone number',
    repeatPhone: 'Repeat the number',
    account: 'Subscriber or account number',
    accountLength: '{{min}} digits',
    accountLengthRange: '{{min}} to {{max}} digits',
    amountPerPin: 'Amount of each PIN',
    range: 'From {{min}} to {{max}}',
    errors: {
      phone_required: 'Enter your customer’s number.',
      phone_invalid:
        'A phone number has 10 digits. This one has {{digitCount}}.',
      phone_prefix:
        'This isn’t a {{operator}} number. Check it with your customer.',
      phone_repeat_required: 'Enter the number again.',
      phone_mismatch: 'The two numbers don’t match.',
      account_required: 'Enter the account number.',
      account_invalid: 'Use digits only, up to 32.',
      account_length:
        '{{operator}} accounts have {{accountLength}}. This one has {{digitCount}}.',
      amount_below_minimum: 'The minimum is {{min}}.',
      amount_above_maximum: 'The maximum is {{max}}.',
    },
    offline: 'Selling needs a connection.',
    suspended: 'A suspended business can’t sell.',
    insufficientBalance: 'Insufficient balance. You need {{shortfall}} more.',
    goneTitle: 'This product is no longer sold',
    goneMessage: 'It was taken out of the catalog.',
    chooseAnother: 'Choose another product',
  },
  summary: {
    title: 'Check with your customer',
    sell: 'Sell {{amount}}',
    sellAgain: 'Sell {{amount}} again',
    sellAtNewPrice: 'Sell at the new price',
    sending: 'Sending…',
    repeatSold: 'You made this same sale {{relativeTime}}.',
    repeatProduct: 'You sold this same product {{relativeTime}}.',
    repeatPending:
      'You sent this same sale {{relativeTime}} and it is still processing.',
    priceChanged:
      'The price changed: you now pay {{current}} instead of {{previous}}. Nothing was charged yet.',
    refused: '{{reason}} Balance not charged.',
  },
  result: {
    succeeded: { phone: 'Top-up sent', account: 'Recharge sent' },
    pinsSold_one: '{{count}} PIN sold',
    pinsSold_other: '{{count}} PINs sold',
    partlySold: '{{delivered}} of {{quantity}} PINs sold',
    pinSubtitle: '{{operator}} {{amount}} · reference {{reference}}',
    partlyRefunded_one:
      '{{count}} PIN wasn’t delivered. {{amount}} is back in your balance.',
    partlyRefunded_other:
      '{{count}} PINs weren’t delivered. {{amount}} is back in your balance.',
    processing: 'Processing',
    pendingSubtitle: 'You’ll be notified when the operator answers.',
    pendingNotice:
      'Don’t sell it again. If it fails, {{amount}} returns to your balance.',
    inDoubtSubtitle: 'We are checking whether this sale went through.',
    inDoubtOfflineSubtitle:
      'The connection dropped. We’ll check this sale as soon as it is back.',
    inDoubtNotice:
      'Don’t sell it again yet. We’ll tell you the result, and you only pay if it went through.',
    failed: 'Sale failed',
    voidedSubtitle:
      'It never reached the operator, and it won’t be sent later.',
    refunded: 'Balance refunded: {{amount}} is back in your balance.',
    notCharged: 'Balance not charged.',
    status: 'Status',
    sent: 'Sent',
    youPaid: 'You paid',
    youEarned: 'You earned',
    copyReference: 'Copy reference',
    shareReceipt: 'Share receipt',
    newSale: 'New sale',
    announcement: '{{outcome}}: {{description}}.',
  },
} as const;

export const pinCodes = {
  position: 'Code {{position}} of {{pinCount}}',
  reveal: 'Reveal code {{position}}',
  hide: 'Hide code {{position}}',
  copy: 'Copy code {{position}}',
  share: 'Share code {{position}}',
  offline:
    'These codes need a connection. They are safe, and you can open them from History.',
  missing:
    'The operator sent no code. Give your distributor the reference {{reference}}.',
  code: 'Code: {{code}}',
  serial: 'Serial: {{serial}}',
  expiry: 'Expires: {{day}}',
  reference: 'Reference: {{reference}}',
} as const;

export const receipt = {
  title: 'Sales receipt',
  providerReference: 'Approval',
  total: 'TOTAL',
  thanks: 'Thank you for your purchase',
} as const;
