export const reconciliation = {
  subtitle: 'Compare the network’s sales with what the provider delivered.',
  statements: 'Statements',
  period: 'Period',
  periodUntil: '{{days}}, until {{time}}',
  uploaded: 'Uploaded',
  result: 'Result',
  matched: 'Matched',
  matchedValue: 'Matched value',
  matchedDetail: '{{amount}} delivered',
  export: 'Export differences',
  exportFileName: 'ramal-differences-{{day}}.xlsx',
  findings: 'Differences',
  allKinds: 'All differences',
  findingCount_one: '{{number}} difference',
  findingCount_other: '{{number}} differences',
  seeDiscrepancies: 'See open discrepancies',
  allMatched: 'Everything matches',
  allMatchedMessage:
    'The statement and the network’s sales agree for this period.',
  emptyTitle: 'No statements yet',
  emptyMessage:
    'Upload the provider’s statement to check it against your sales.',
  kindDetails: {
    amount_differs: 'Includes reversals',
    missing_at_provider: 'Sold, but not in the statement',
    missing_in_network: 'Take these up with the provider',
  },
  unsettledNotice_one:
    '{{number}} sale was still pending, so it wasn’t compared.',
  unsettledNotice_other:
    '{{number}} sales were still pending, so they weren’t compared.',
  upload: {
    title: 'Upload statement',
    subtitle: 'You see the result before saving it. No balance changes.',
    fromDay: 'First day',
    toDay: 'Last day',
    cutoffTime: 'Cut-off time (optional)',
    periodHint:
      'Enter the days the statement covers, in {{timeZone}} time: any sale of those days that it lacks counts as missing. If it was issued before its last day ended, add the cut-off time.',
    invalidPeriod:
      'Must be on or after the first day, for {{maxDays}} days at most.',
    compare: 'Compare',
    uncoveredDays:
      'The statement has no lines for these days with sales: {{days}}. Check the period before you save.',
    sampleHint: 'These are the first of each kind. Save to see them all.',
    save_zero: 'Save result',
    save_one: 'Save and open {{number}} discrepancy',
    save_other: 'Save and open {{number}} discrepancies',
    saved: 'Reconciliation saved',
    guide: {
      columns:
        'One row for each order, with the columns Reference (Ramal’s, like 7K4M-92QD), Date and Amount.',
      amount:
        'Amount is the face value delivered, for all units together, before the provider’s discount.',
      status:
        'A Status column is optional: Delivered, Failed, Reversed or Pending. Without it, every row counts as delivered.',
    },
  },
} as const;
