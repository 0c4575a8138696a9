import type { home as english } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof english> = {
  greeting: 'Hola, {{name}}',
  openProfile: 'Abrir perfil',
  soldToday: 'Vendido hoy',
  salesTotal_one: '{{saleCount}} venta · {{total}}',
  salesTotal_other: '{{saleCount}} ventas · {{total}}',
};
