export const discrepancies = {
  title: 'Discrepancies',
  panelTitle: 'Discrepancy',
  cause: 'What happened',
  sale: 'Sale',
  amount: 'Balance at stake',
  open: {
    filter: 'Open',
    badge: 'Open',
    emptyTitle: 'Nothing to resolve',
  },
  resolved: {
    filter: 'Resolved',
    badge: 'Resolved',
    emptyTitle: 'None resolved yet',
  },
  emptyMessage:
    'A discrepancy opens when the provider contradicts a finished sale. No balance moves until you resolve it.',
  kinds: {
    delivered_after_refund: {
      title: 'Delivered after its refund',
      explanation:
        'The shop got its balance back, but the provider says it delivered the sale. Check its status before you charge.',
    },
    reversed_after_success: {
      title: 'Reversed after it succeeded',
      explanation:
        'The shop paid for this sale, but the provider says it failed or was reversed.',
    },
    missing_at_provider: {
      title: 'Missing at the provider',
      explanation:
        'The shop paid for this sale, but the provider doesn’t list it. Confirm with the provider before you refund.',
    },
    amount_differs: {
      title: 'Different amount',
      explanation:
        'The provider reports a delivered value other than the one on the sale.',
    },
  },
  sources: {
    provider_response: 'Reported by the provider',
    statement: 'Found in a statement',
  },
  resolutions: {
    charge: {
      action: 'Charge {{amount}}',
      effect: 'Takes it from the balance of {{name}} and notifies them.',
      done: 'Charged',
    },
    refund: {
      action: 'Refund {{amount}}',
      effect:
        'Returns it to {{name}}, notifies them and takes back the distributor’s commission.',
      done: 'Refunded',
    },
    write_off: {
      action: 'Write off',
      effect: 'Closes the discrepancy and changes no balance.',
      done: 'Written off',
    },
  },
  resolve: 'Resolve',
  resolveTitle: 'Resolve sale {{reference}}',
  resolution: 'Resolution',
  finalHint: 'You can’t change this afterwards.',
  noteHint: 'Optional. The shop sees it beside a charge.',
  debtWarning: 'This leaves the business in debt.',
  resolvedMessage: 'Discrepancy resolved',
  resolvedAt: 'Resolved',
  resolvedBy: 'Resolved by',
} as const;
