export const home = {
  greeting: 'Hello, {{name}}',
  openProfile: 'Open profile',
  soldToday: 'Sold today',
  recentActivity: 'Recent activity',
  availableWithCredit: '{{amount}} available with your credit',
  salesTotal_one: '{{saleCount}} sale · {{total}}',
  salesTotal_other: '{{saleCount}} sales · {{total}}',
} as const;
