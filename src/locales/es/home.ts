import type { home as english } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof english> = {
  greeting: 'Hola, {{name}}',
  openProfile: 'Abrir perfil',
  soldToday: 'Vendido hoy',
  recentActivity: 'Últimos movimientos',
  availableWithCredit: '{{amount}} disponibles con tu cupo',
  salesTotal_one: '{{saleCount}} venta · {{total}}',
  salesTotal_other: '{{saleCount}} ventas · {{total}}',
};
