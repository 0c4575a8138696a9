import type { navigation as english } from '../en/navigation';
import type { Translation } from '../types';

export const navigation: Translation<typeof english> = {
  overview: 'Resumen',
  distributors: 'Distribuidores',
  deposits: 'Consignaciones',
  catalog: 'Catálogo',
  sales: 'Ventas',
  reconciliation: 'Conciliación',
  deletionRequests: 'Eliminación de datos',
  auditLog: 'Auditoría',
  sections: 'Secciones',
  skipToContent: 'Saltar al contenido',
  admin: 'Admin. de la red',
  language: 'Idioma',
  appearance: 'Apariencia',
  colorSchemes: {
    auto: 'Igual que el equipo',
    light: 'Clara',
    dark: 'Oscura',
  },
  signOut: 'Cerrar sesión',
  notFound: 'Página no encontrada',
  notFoundHint: 'Esta dirección no existe. Puede estar mal escrita.',
  goToOverview: 'Ir al resumen',
  pageFailed: 'Esta página dejó de funcionar',
  pageFailedHint:
    'No se perdió nada de lo que confirmaste. Recarga para continuar.',
  reload: 'Recargar',
};
