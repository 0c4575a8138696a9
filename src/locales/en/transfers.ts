export const transfers = {
  transfer: {
    title: 'Transfer balance',
    subtitle: 'To {{name}}',
    sheetTitle: 'Transfer {{amount}}',
    resultTitle: 'Balance transferred',
    resultSubtitle: '{{amount}} to {{name}}',
  },
  reclaim: {
    title: 'Reclaim balance',
    subtitle: 'From {{name}}',
    sheetTitle: 'Reclaim {{amount}}',
    resultTitle: 'Balance reclaimed',
    resultSubtitle: '{{amount}} from {{name}}',
  },
  yourBalance: 'Your balance',
  date: 'Date',
  wholeBalance: 'Whole balance: {{amount}}',
  noteHint: 'Optional. The business will see it.',
  orders: {
    transfer: 'Transfer of {{amount}} to {{name}}',
    reclaim: 'Reclaim of {{amount}} from {{name}}',
    approval: 'Approval of {{amount}} for {{name}}',
  },
  inDoubt: 'We’re checking whether it went through. Don’t repeat it.',
  completed: 'It went through.',
  voided: 'It didn’t go through and no balance moved. You can try again.',
  dismiss: 'Got it',
} as const;
