export const businesses = {
  subtitle:
    'Open a distributor to browse its businesses, or search the whole network.',
  searchPlaceholder: 'Name, tax ID, city or owner',
  distributor: 'Distributor',
  shop: 'Shop',
  kind: 'Type',
  topLevel: 'Top level',
  underParent: 'Under {{name}}',
  kinds: {
    distributor: 'Distributors',
    shop: 'Shops',
  },
  statuses: {
    pending_activation: 'Invited',
    active: 'Active',
    suspended: 'Suspended',
    removed: 'Removed',
  },
  balances: {
    low: 'Low',
    owing: 'In debt',
  },
  lastSale: 'Last sale',
  empty: 'No distributors yet',
  emptyHint: 'Create one and we’ll e-mail its owner an invitation.',
  position: 'Position in the network',
  fields: {
    name: 'Business name',
    tax_id: 'Tax ID',
    city: 'City',
    contact_name: 'Owner’s name',
    phone: 'Phone',
    email: 'Login e-mail',
  },
  invitationLanguage: 'Invitation language',
  emailLocked: 'To change the login e-mail, invite a new owner.',
  invalidTaxId: 'Enter a tax ID, like 900.123.456-8.',
  invalidPhone: 'Enter the {{length}} digits.',
  creditLimit: 'Credit limit',
  creditLimitDetail: 'Credit limit {{amount}}',
  allowance: 'Credit allowance',
  allowanceHint: 'The most credit it may give to its businesses, in total.',
  allowanceUsed: '{{amount}} in use',
  allowanceEditHint:
    '{{amount}} is in use. A lower allowance takes nothing back; it only stops new credit.',
  accruedCommission: 'Commission accrued',
  commissionHint: 'Paid when the day ends',
  soldInPeriod: 'Own sales, 30 days',
  details: 'Details',
  createdAt: 'Created',
  children: 'Its businesses',
  noChildren: 'No businesses yet',
  noChildrenHint: 'The distributor affiliates shops from the app.',
  movements: 'Latest movements',
  movement: 'Movement',
  noMovements: 'No movements yet',
  notices: {
    invited:
      'We sent an invitation to {{email}}. Its owner hasn’t accepted it yet.',
    noOwner:
      'Nobody can sign in to this business. Invite a new owner, or settle its balance and remove it.',
    deletionRequested:
      'Its owner asked for their data to be deleted and can no longer sign in.',
    suspendedBy: {
      admin:
        'Suspended by an admin. It can’t sell, transfer or request balance.',
      distributor:
        'Suspended by its distributor. It can’t sell, transfer or request balance.',
    },
  },
  create: {
    distributor: 'New distributor',
    description:
      'Its owner gets an e-mail with a code to activate the account in the app. It can be funded after that.',
    submit: 'Create and invite',
    success: 'Invitation sent to {{email}}',
  },
  addShop: {
    title: 'Add a shop',
  },
  edit: {
    title: 'Edit details',
    success: 'Changes saved',
  },
  setAllowance: {
    title: 'Set credit allowance',
  },
  setCreditLimit: {
    title: 'Set credit limit',
    description:
      'How far below zero {{name}} may go by selling. Credit can’t be transferred.',
    current: 'Current limit',
    next: 'New limit',
  },
  resendInvitation: {
    title: 'Resend invitation',
    description:
      'We’ll send a new code to {{email}}. The previous one stops working.',
    success: 'Invitation sent to {{email}}',
  },
  suspend: {
    title: 'Suspend',
    description:
      '{{name}} won’t be able to sell, transfer or request balance until an admin reactivates it. It keeps its balance, and any businesses under it keep selling.',
    success: '{{name}} is suspended',
  },
  reactivate: {
    title: 'Reactivate',
    description:
      '{{name}} will be able to sell, transfer and request balance again.',
    success: '{{name}} is active again',
  },
  promote: {
    title: 'Make it a distributor',
    description:
      '{{name}} will be able to affiliate and fund businesses of its own. It stays where it is in the network. This can’t be undone.',
    success: '{{name}} is now a distributor',
  },
  remove: {
    title: 'Remove from the network',
    description:
      'The owner of {{name}} loses access for good. Its history is kept. It must have no balance, debt or businesses left.',
    success: '{{name}} was removed',
  },
  move: {
    title: 'Move to another distributor',
    description:
      '{{name}} keeps its balance, debt and credit limit, which must fit the new distributor’s allowance.',
    target: 'New distributor',
    toTopLevel: 'No distributor: make it top-level',
    from: 'From',
    to: 'To',
    warning:
      'An open balance request is cancelled. Commission earned so far stays with {{name}}.',
    submit: 'Move',
    success: '{{name}} was moved',
  },
  inviteOwner: {
    title: 'Invite a new owner',
    description:
      'The new owner takes over {{name}}, with its balance and history.',
    owner: 'New owner',
    warning: '{{email}} is signed out at once and loses access.',
    submit: 'Replace owner',
    success: 'Invitation sent',
  },
  writeOff: {
    title: 'Write off debt',
    description:
      '{{name}} owes {{amount}}. The network absorbs what you write off.',
    tooLarge: 'The debt is only {{amount}}.',
    creditWarning:
      'It keeps a credit limit of {{amount}}, so it can run up a new debt.',
    success: 'Debt written off',
  },
  balanceNow: 'Balance now',
  balanceAfter: 'Balance after',
  reason: 'Reason',
  reasonHint: 'The business sees it in its history.',
  chooseDistributor: 'Choose a distributor.',
  searchByName: 'Search by name',
} as const;
