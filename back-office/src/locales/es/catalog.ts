import type { catalog as english } from '../en/catalog';
import type { Translation } from '../types';

export const catalog: Translation<typeof english> = {
  subtitle:
    'Lo que venden tus puntos de venta. Los cambios llegan a sus celulares en segundos.',
  products: 'Productos',
  product: 'Producto',
  shopPrice: 'Precio al punto',
  discountValue: '{{percent}} de dto.',
  searchPlaceholder: 'Operador, producto o código',
  allCategories: 'Todas',
  export: 'Exportar',
  exportFileName: 'ramal-catalogo.xlsx',
  newProduct: 'Nuevo producto',
  editProduct: 'Editar producto',
  add: 'Agregar producto',
  added: 'Producto agregado',
  saved: 'Producto guardado',
  emptyTitle: 'Aún no hay productos',
  emptyMessage:
    'Importa tu lista de precios o agrega los productos uno por uno.',
  switchLabel: 'Vender {{name}}',
  actionsLabel: 'Acciones de {{name}}',
  switchedOn: 'Encendiste {{name}}',
  switchedOff: 'Apagaste {{name}}',
  retire: 'Retirar',
  retireTitle: '¿Retirar {{name}}?',
  retireDescription:
    'Desaparece de la app y ya no se puede vender. Sus ventas anteriores se conservan y puedes restaurarlo desde el filtro Retirados.',
  retired: 'Retiraste {{name}}',
  restore: 'Restaurar',
  restored: 'Restauraste {{name}}',
  statusFilters: {
    current: 'Vigentes',
    available: 'Disponibles',
    unavailable: 'No disponibles',
    retired: 'Retirados',
  },
  statuses: {
    available: 'Disponible',
    partlyAvailable: 'Disponible en parte',
    alwaysOn: 'Siempre activo',
    providerDown: 'Falla del proveedor',
    switchedOff: 'Apagado',
    retired: 'Retirado',
  },
  operators: {
    title: 'Operadores',
    availableProducts: 'Productos disponibles',
    availableCount: '{{available}} de {{total}}',
    on: {
      action: 'Encender',
      title: '¿Encender {{name}}?',
      description:
        'Todos sus productos se venderán cuando el proveedor los tenga, incluso los que apagaste uno por uno.',
    },
    off: {
      action: 'Apagar',
      title: '¿Apagar {{name}}?',
      description:
        'Ningún punto de venta podrá vender sus productos hasta que lo enciendas de nuevo.',
    },
  },
  form: {
    descriptionPlaceholder: 'Opcional: qué incluye y por cuánto tiempo',
    inputTypeHints: {
      phone: 'El vendedor escribe el celular del cliente.',
      account: 'El vendedor escribe un número de cuenta.',
      none: 'El vendedor entrega un código.',
    },
    anyNumber: 'Cualquier número',
    noLimit: 'Sin límite',
    prefixesHint:
      'El número debe empezar por uno de estos, como 300, 301. Un número portado conserva el prefijo de su operador anterior: si hay portabilidad, escribe todos los prefijos móviles o déjalo vacío.',
    valueType: 'Tipo de valor',
    fixedValue: 'Fijo',
    openValue: 'Lo elige el cliente',
    priceHint:
      'El punto de venta se queda con el descuento. Su distribuidor gana la comisión, un porcentaje del valor.',
    example:
      'En una venta de {{value}}, el punto paga {{charge}} y gana {{earnings}}. Su distribuidor gana {{commission}}.',
    invalidPercent: 'Escribe de 0 a 100%, con máximo dos decimales.',
    invalidLength: 'Escribe un número de 1 a {{max}}.',
    availabilityHints: {
      automatic: 'Se vende si el proveedor lo tiene.',
      on: 'Se vende aunque el proveedor falle.',
      off: 'Se ve en la app, pero no se vende.',
    },
  },
  import: {
    open: 'Importar',
    title: 'Importar catálogo',
    subtitle:
      'Primero revisas cada cambio. El archivo se aplica completo o no se aplica.',
    template: 'Descargar plantilla',
    guide: {
      template:
        'La plantilla trae tus productos actuales. Cada fila necesita Código del proveedor, Categoría, Operador, Nombre y Entrega.',
      price:
        'Dale a cada producto un Valor, o un Valor mínimo y un Valor máximo; y un Descuento (como 5%) o un Costo unitario.',
      options:
        'Categoría es Recargas, TV digital, Pines digitales u Otros. Entrega es Celular, Cuenta o Pin. Disponibilidad es Automática, Siempre activo o Apagado.',
      absent:
        'Un código conocido actualiza su producto y uno nuevo lo agrega. Los productos y las columnas que no incluyas quedan igual; una celda vacía borra su valor.',
    },
    counts: {
      added: {
        label: 'Nuevos',
        detail: 'Se van a agregar',
      },
      changed: {
        label: 'Con cambios',
        detail: 'Se van a actualizar',
      },
      unchanged: {
        label: 'Sin cambios',
        detail: 'Ya están al día',
      },
      unlisted: {
        label: 'No están en el archivo',
        detail: 'Quedan igual',
      },
    },
    changes: 'Qué va a cambiar',
    change: 'Cambio',
    details: 'Detalle',
    new: 'Nuevo',
    edited: 'Cambia',
    emptyValue: 'vacío',
    apply_one: 'Aplicar {{number}} cambio',
    apply_other: 'Aplicar {{number}} cambios',
    done: 'Catálogo importado. Nuevos: {{added}}. Con cambios: {{changed}}.',
    noChangesTitle: 'No hay nada que cambiar',
    noChangesMessage: 'El catálogo ya coincide con este archivo.',
  },
};
