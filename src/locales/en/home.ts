export const home = {
  greeting: 'Hello, {{name}}',
  openProfile: 'Open profile',
  soldToday: 'Sold today',
  salesTotal_one: '{{saleCount}} sale · {{total}}',
  salesTotal_other: '{{saleCount}} sales · {{total}}',
} as const;
