import type { privacy as english } from '../en/privacy';
import type { Translation } from '../types';

export const privacy: Translation<typeof english> = {
  title: 'Privacidad y tus datos',
  noticeTitle: 'Aviso de privacidad',
  introduction:
    'Ramal guarda solo lo que la red necesita para funcionar, y siempre lo envía cifrado.',
  topics: {
    person: {
      title: 'Sobre ti',
      text: 'Tu nombre, celular, correo e idioma, para darte ingreso y contactarte. Nadie puede leer tu contraseña ni tu clave.',
    },
    business: {
      title: 'Tu negocio',
      text: 'Su nombre, NIT, contacto y ciudad, para identificarlo en la red.',
    },
    transactions: {
      title: 'Ventas y saldo',
      text: 'Valores, notas y los números de tus clientes, para entregar cada venta y atender reclamos.',
    },
    device: {
      title: 'Tu celular',
      text: 'Su modelo y cuándo se usó, para que puedas cerrar su sesión. Nunca tu ubicación, contactos ni fotos.',
    },
    recipients: {
      title: 'Quién los ve',
      text: 'Tu distribuidor y los administradores de la red. El proveedor de recargas recibe el número y el valor de cada venta. Nada se vende ni se usa para publicidad.',
    },
    retention: {
      title: 'Por cuánto tiempo',
      text: 'Hasta que pidas eliminarlos. Los borramos {{days}} días después y conservamos los valores, sin tu nombre.',
    },
  },
  export: 'Descargar mis datos',
  exportHint:
    'La copia trae tus últimos {{limit}} movimientos y notificaciones. Para los movimientos anteriores, exporta el Historial a Excel.',
  exportFileName: 'ramal-mis-datos.json',
  deletion: {
    request: 'Eliminar mis datos',
    title: '¿Eliminar tu cuenta y tus datos?',
    message:
      'Tu cuenta se desactiva ya mismo en todos tus dispositivos. En {{days}} días tus datos personales se borran para siempre. Hasta entonces, el administrador de la red puede cancelar la solicitud.',
    balanceWarning:
      'Tu negocio todavía tiene {{amount}}. Ese saldo sigue en el negocio hasta que lo cuadren contigo.',
    debtWarning:
      'Tu negocio debe {{amount}}. Eliminar tu cuenta no borra la deuda.',
    confirm: 'Eliminar mi cuenta',
  },
};
