export const deletionRequests = {
  subtitle:
    'An account closes at once, and its personal data is erased {{days}} days later.',
  statuses: {
    pending: 'Waiting',
    erased: 'Erased',
  },
  person: 'Person',
  erasedPerson: 'Erased account',
  requestedAt: 'Requested',
  dueAt: 'Erasure date',
  balanceToSettle: 'Balance to settle',
  empty: {
    pending: 'No requests waiting',
    erased: 'No account has been erased',
  },
  emptyHint: 'People ask for deletion from their profile in the app.',
  notCancellable: 'No account to restore',
  cancel: 'Cancel request',
  cancelTitle: 'Cancel the deletion request',
  cancelDescription:
    'Do this only if {{name}} asked you to. The account opens again with the same password, and we confirm it to {{email}}.',
  restore: 'Restore account',
  restored: 'Account restored',
} as const;
