import type { ErrorCode } from '../contract';

export const errorMessages: Record<ErrorCode, string> = {
  invalid_request: 'Hay un dato que no es válido. Revísalo e intenta de nuevo.',
  unauthorized: 'Tu sesión terminó. Ingresa de nuevo.',
  forbidden: 'Tu cuenta no tiene permiso para hacer esto.',
  https_required: 'La conexión no es segura, así que no se envió nada.',
  not_found: 'No encontramos este registro.',
  payload_too_large: 'Es demasiado grande para enviarlo.',
  export_too_large:
    'Son demasiados movimientos para un solo archivo. Elige menos días.',
  rate_limited:
    'Demasiados intentos seguidos. Espera un momento e intenta de nuevo.',
  internal_error: 'Algo falló de nuestro lado. Intenta de nuevo.',
  overloaded: 'Ramal está muy ocupado. Intenta de nuevo en un momento.',

  invalid_credentials: 'El correo o la contraseña no son correctos.',
  invalid_code: 'El código no es correcto o ya venció.',
  wrong_password: 'Esa no es tu contraseña actual.',
  wrong_pin: 'Clave incorrecta.',
  too_many_codes:
    'Se pidieron demasiados códigos para este correo. Intenta más tarde.',
  sign_in_locked: 'Demasiados intentos fallidos. Espera 5 minutos.',
  pin_locked:
    'Demasiados intentos con la clave. Las ventas y transferencias quedan bloqueadas por 15 minutos.',

  request_conflict:
    'Esto ya se envió con otros datos. Revisa el historial antes de intentar de nuevo.',
  request_voided:
    'Este intento se anuló y no se movió saldo. Intenta de nuevo.',
  insufficient_balance: 'Saldo insuficiente.',
  suspended: 'Este punto de venta está suspendido.',
  unavailable: 'Este producto no está disponible en este momento.',
  price_changed: 'El precio cambió.',
  invalid_number: 'Este número no es válido para este producto.',
  invalid_amount: 'Este valor no está permitido.',
  invalid_quantity: 'Esta cantidad no está permitida.',

  invalid_product: 'Revisa el valor, el precio y los números del producto.',
  provider_code_taken:
    'Otro producto tiene este código. Búscalo también entre los retirados.',
  preview_outdated:
    'Algo cambió después de la vista previa y no se guardó nada. Revísala de nuevo.',
  discrepancy_already_resolved: 'Esta discrepancia ya fue resuelta.',
  resolution_not_applicable: 'Esta discrepancia no se puede resolver así.',

  email_taken: 'Otra cuenta ya usa este correo.',
  email_locked:
    'El correo de ingreso no se puede cambiar después de activar la cuenta.',
  no_invitation: 'Este punto de venta no tiene una invitación pendiente.',
  pin_required: 'Escribe tu clave para dar cupo.',
  not_distributor: 'Este negocio no es un distribuidor.',
  already_reversed: 'Esta consignación ya fue reversada.',
  exceeds_debt: 'El valor es mayor que la deuda del negocio.',
  parent_is_descendant:
    'Un distribuidor no puede quedar bajo sí mismo ni bajo uno de sus negocios.',
  parent_unchanged: 'El negocio ya está ahí. Elige otro distribuidor.',
  moved_concurrently:
    'Alguien acaba de trasladar este negocio. Revisa dónde quedó.',
  reference_taken: 'Ya hay una consignación registrada con este comprobante.',
  business_not_active: 'Este punto de venta no está activo.',
  suspended_by_admin:
    'Solo un administrador de la red puede levantar esta suspensión.',
  credit_allowance_exceeded:
    'Esto supera el cupo que el distribuidor puede otorgar.',
  request_already_open:
    'Ya tienes una solicitud en espera. Cancélala para enviar otra.',
  request_already_decided: 'Esta solicitud ya fue resuelta.',
  no_distributor:
    'Este negocio no tiene distribuidor. Su saldo viene de consignaciones.',
  has_balance:
    'Este punto de venta todavía tiene saldo. Primero recupera el saldo.',
  has_debt:
    'Este punto de venta tiene una deuda. Primero debe quedar a paz y salvo.',
  has_unsettled_sales:
    'Este punto de venta tiene ventas en proceso. Espera a que terminen.',
  has_unposted_commission:
    'Este negocio tiene comisiones por abonar. Intenta de nuevo mañana.',
  has_children:
    'Este negocio todavía tiene puntos de venta afiliados. Primero retíralos o trasládalos.',
};
