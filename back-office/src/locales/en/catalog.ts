export const catalog = {
  subtitle: 'What your shops sell. Changes reach their phones within seconds.',
  products: 'Products',
  product: 'Product',
  shopPrice: 'Shop’s price',
  discountValue: '{{percent}} off',
  searchPlaceholder: 'Operator, product or code',
  allCategories: 'All',
  export: 'Export',
  exportFileName: 'ramal-catalog.xlsx',
  newProduct: 'New product',
  editProduct: 'Edit product',
  add: 'Add product',
  added: 'Product added',
  saved: 'Product saved',
  emptyTitle: 'No products yet',
  emptyMessage: 'Import your price list, or add products one by one.',
  switchLabel: 'Sell {{name}}',
  actionsLabel: 'Actions for {{name}}',
  switchedOn: '{{name}} switched on',
  switchedOff: '{{name}} switched off',
  retire: 'Retire',
  retireTitle: 'Retire {{name}}?',
  retireDescription:
    'It disappears from the app and can’t be sold. Its past sales stay, and you can restore it from the Retired filter.',
  retired: '{{name}} retired',
  restore: 'Restore',
  restored: '{{name}} restored',
  statusFilters: {
    current: 'Not retired',
    available: 'Available',
    unavailable: 'Unavailable',
    retired: 'Retired',
  },
  statuses: {
    available: 'Available',
    partlyAvailable: 'Partly available',
    alwaysOn: 'Always on',
    providerDown: 'Provider outage',
    switchedOff: 'Switched off',
    retired: 'Retired',
  },
  operators: {
    title: 'Operators',
    availableProducts: 'Available products',
    availableCount: '{{available}} of {{total}}',
    on: {
      action: 'Switch on',
      title: 'Switch on {{name}}?',
      description:
        'All its products go on sale whenever the provider has them, including any you switched off one by one.',
    },
    off: {
      action: 'Switch off',
      title: 'Switch off {{name}}?',
      description:
        'No shop can sell any of its products until you switch it on again.',
    },
  },
  form: {
    descriptionPlaceholder: 'Optional: what it includes and for how long',
    inputTypeHints: {
      phone: 'The seller types the customer’s mobile number.',
      account: 'The seller types an account number.',
      none: 'The seller hands over a code.',
    },
    anyNumber: 'Any number',
    noLimit: 'No limit',
    prefixesHint:
      'Numbers must start with one of these, like 300, 301. A ported number keeps its old operator’s prefix, so where numbers are portable, list every mobile prefix or leave this empty.',
    valueType: 'Amount',
    fixedValue: 'Fixed',
    openValue: 'Customer chooses',
    priceHint:
      'The shop keeps the discount. Its distributor earns the commission, a percentage of the face value.',
    example:
      'On a sale of {{value}}, the shop pays {{charge}} and earns {{earnings}}. Its distributor earns {{commission}}.',
    invalidPercent: 'Enter 0 to 100%, with up to two decimals.',
    invalidLength: 'Enter a number from 1 to {{max}}.',
    availabilityHints: {
      automatic: 'On sale while the provider has it.',
      on: 'On sale even in a provider outage.',
      off: 'Shown in the app, but not on sale.',
    },
  },
  import: {
    open: 'Import',
    title: 'Import catalog',
    subtitle:
      'You review every change first. The file is applied whole or not at all.',
    template: 'Download template',
    guide: {
      template:
        'The template holds your current products. Every row needs Provider code, Category, Operator, Name and Delivery.',
      price:
        'Give each product a Face value, or a Minimum and a Maximum; and a Discount (like 5%) or a Unit cost.',
      options:
        'Category is Airtime, Digital TV, Entertainment PINs or Other. Delivery is Phone, Account or PIN. Availability is Automatic, Always on or Off.',
      absent:
        'A known code updates its product and a new one adds it. Products and columns that you leave out stay as they are; an empty cell clears its value.',
    },
    counts: {
      added: {
        label: 'New',
        detail: 'Will be added',
      },
      changed: {
        label: 'Changed',
        detail: 'Will be updated',
      },
      unchanged: {
        label: 'Unchanged',
        detail: 'Already up to date',
      },
      unlisted: {
        label: 'Not in the file',
        detail: 'Stay as they are',
      },
    },
    changes: 'What will change',
    change: 'Change',
    details: 'Details',
    new: 'New',
    edited: 'Changed',
    emptyValue: 'empty',
    apply_one: 'Apply {{number}} change',
    apply_other: 'Apply {{number}} changes',
    done: 'Catalog imported. New: {{added}}. Changed: {{changed}}.',
    noChangesTitle: 'Nothing to change',
    noChangesMessage: 'The catalog already matches this file.',
  },
} as const;
