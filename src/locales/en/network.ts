export const network = {
  note: 'Note',
  noteInvalid: 'Remove the unusual characters from the note.',
  amountTooSmall: 'The minimum is {{min}}.',
  amountTooLarge: 'Insufficient balance: {{available}} available.',
  restrictions: {
    offline: 'This needs a connection.',
    suspended: 'Your business is suspended.',
    inDoubt: 'Waiting to confirm the previous attempt.',
  },
  suspension: {
    title: 'Your business is suspended',
    distributor:
      'You can’t sell or request balance. Talk to {{distributor}} to be reactivated.',
    admin:
      'You can’t sell, transfer or request balance. Only a network admin can reactivate you.',
  },
  pin: {
    enter: 'Enter your PIN',
    forgot: 'Forgot your PIN?',
    wrong_one: 'Wrong PIN. {{count}} try left.',
    wrong_other: 'Wrong PIN. {{count}} tries left.',
    locked: 'PIN locked. Try again in {{countdown}}.',
    lockedUntil:
      'Until {{time}}, sales and transfers are locked after 3 wrong PINs.',
  },
  summary: {
    distributorTitle: 'Your shops',
    adminTitle: 'The network',
    networkBalance: 'Balance in the network',
    shopSales: 'Their sales today',
    businessCount: 'Businesses',
    commission: 'Commission accrued',
    commissionHint: 'Commission joins the balance when the day ends.',
    debt: 'Debt',
    creditUsed: 'Credit used',
    creditUsedOf: '{{used}} of {{allowance}}',
    noAllowance: 'No allowance yet',
    runningLow: 'Running low',
  },
} as const;
