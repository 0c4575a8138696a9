import type { catalog as english } from '../en/catalog';
import type { Translation } from '../types';

export const catalog: Translation<typeof english> = {
  prompt: '¿Qué necesita tu cliente?',
  searchAll: 'Buscar un producto',
  searchCategory: 'Buscar operador o producto',
  categories: {
    airtime: 'Recargas',
    tv: 'TV digital',
    pins: 'Pines digitales',
    other: 'Otros',
  },
  operatorCount: {
    airtime_one: '{{count}} operador',
    airtime_other: '{{count}} operadores',
    tv_one: '{{count}} servicio',
    tv_other: '{{count}} servicios',
    pins_one: '{{count}} plataforma',
    pins_other: '{{count}} plataformas',
  },
  otherSubtitle: 'Paquetes y más',
  mostSold: 'Lo que más vendes',
  chooseProduct: 'Elige un producto',
  available: 'Disponible',
  unavailable: 'No disponible',
  youPay: 'Pagas {{price}}',
  noMatchTitle: 'No encontramos ese producto',
  noMatchMessage: 'Prueba con el nombre del operador o con un valor.',
  showAll: 'Ver todos los productos',
  emptyTitle: 'Todavía no hay productos aquí',
  emptyMessage: 'Aparecen apenas tu red los agregue.',
  otherCategories: 'Ver otras categorías',
};
