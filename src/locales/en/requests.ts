export const requests = {
  waiting: '{{requestCount}} waiting · {{amount}}',
  distributorSubtitle: 'Balance that businesses ask for',
  sellerSubtitle: 'Balance from {{name}}',
  new: 'New request',
  views: {
    open: 'Open',
    decided: 'Decided',
    sent: 'Mine',
  },
  statuses: {
    open: 'Waiting',
    approved: 'Approved',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  has: 'has {{amount}}',
  owes: 'owes {{amount}}',
  addressedTo: 'to {{name}}',
  rejectionReason: 'Reason: {{reason}}',
  empty: {
    open: {
      title: 'Nothing is waiting',
      message: 'When a business asks for balance, you’ll approve it here.',
    },
    decided: {
      title: 'No decided requests yet',
      message: 'Approved, rejected and cancelled requests are kept here.',
    },
    sent: {
      title: 'No requests yet',
      message: 'When you run low, ask your distributor for balance.',
    },
  },
  approve: {
    action: 'Approve',
    title: 'Approve {{amount}}',
    done: '{{amount}} transferred to {{name}}',
  },
  reject: {
    action: 'Reject',
    title: 'Reject this request?',
    message:
      '{{name}} will be told that its request for {{amount}} was rejected.',
    reason: 'Reason',
    done: 'Request rejected',
  },
  cancel: {
    action: 'Cancel request',
    title: 'Cancel this request?',
    message: '{{name}} will no longer be able to approve these {{amount}}.',
    done: 'Request cancelled',
  },
  form: {
    title: 'Request balance',
    subtitle: 'From {{name}}',
    noteHint: 'Optional. Say how you paid, or give the slip number.',
    send: 'Send request',
    sent: 'Request sent to {{name}}',
    alreadyOpen: 'Your request for {{amount}} is still waiting.',
    oneAtATime: 'You can have one open request at a time.',
    seeRequest: 'See request',
  },
} as const;
