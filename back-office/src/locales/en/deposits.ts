export const deposits = {
  subtitle: 'Money paid into the bank, credited to a distributor’s balance.',
  searchPlaceholder: 'Bank slip or distributor',
  time: 'Time',
  recordedBy: 'Recorded by',
  slip: 'Bank slip',
  slipHint:
    'The number on the bank’s receipt. A slip can be recorded only once.',
  invalidSlip: 'Enter the slip’s number.',
  statuses: {
    recorded: 'Recorded',
    reversed: 'Reversed',
  },
  empty: 'No deposits yet',
  emptyHint:
    'Record a distributor’s bank deposit to put balance into the network.',
  record: 'Record deposit',
  recorded: 'Deposit recorded',
  reverse: 'Reverse',
  reverseSlip: 'Reverse {{reference}}',
  reverseTitle: 'Reverse deposit',
  reverseDescription:
    'This takes {{amount}} back from {{name}} and frees slip {{reference}}, so that you can record it correctly.',
  debtWarning: '{{name}} has already used this money and will owe {{amount}}.',
  reversed: 'Deposit reversed',
} as const;
