import type { uploads as english } from '../en/uploads';
import type { Translation } from '../types';

export const uploads: Translation<typeof english> = {
  dropPrompt: 'Suelta el archivo aquí',
  limits: 'Excel (.xlsx) o CSV, hasta {{maxSize}} MB y {{maxRows}} filas',
  choose: 'Elegir archivo',
  chooseAnother: 'Elegir otro',
  fileRequired: 'Elige un archivo.',
  unreadable: 'No pudimos abrir {{name}}. Elígelo de nuevo.',
  reading: 'Leyendo el archivo…',
  guideTitle: 'Qué debe tener el archivo',
  rowRange: '{{first}}–{{last}} de {{total}}',
  row: 'Fila',
  column: 'Columna',
  problem: 'Problema',
  ignoredColumns_one:
    'No leímos la columna {{titles}}. Si la necesitas, revisa su título.',
  ignoredColumns_other:
    'No leímos las columnas {{titles}}. Si las necesitas, revisa sus títulos.',
  problemsTitle: 'Problemas del archivo',
  problemsHint: 'No se guardó nada. Corrige esto y vuelve a elegir el archivo.',
  problems: {
    file_empty: 'El archivo no tiene filas con datos.',
    file_too_large:
      'El archivo pesa más de {{maxSize}} MB. Divídelo en varios.',
    file_not_utf8:
      'El texto del archivo no está en UTF-8. Guárdalo como .xlsx o como “CSV UTF-8”.',
    file_unsupported:
      'No podemos leer este tipo de archivo. Guárdalo como .xlsx o CSV, sin contraseña.',
    file_corrupt: 'El archivo está dañado. Ábrelo y guárdalo de nuevo.',
    too_many_rows:
      'El archivo tiene más de {{value}} filas. Divídelo en varios.',
    too_many_problems: 'Solo se muestran los primeros {{value}} problemas.',
    multiple_sheets:
      'Varias hojas tienen estas columnas: {{value}}. Deja solo una.',
    header_not_found: 'No encontramos la fila con los títulos de las columnas.',
    column_missing: 'Falta esta columna.',
    column_duplicate: 'Esta columna se repite como “{{value}}”. Deja solo una.',
    row_too_long:
      'Esta fila es demasiado larga. Busca unas comillas sin cerrar.',
    row_quotes_invalid:
      'Esta fila tiene unas comillas mal puestas o sin cerrar.',
    row_extra_cells:
      'Esta fila tiene más celdas que títulos. Pon entre comillas los valores que lleven comas.',
    cell_required:
      'Esta celda no puede quedar vacía. Si la fila es un total o un comentario, bórrala.',
    cell_error: 'La fórmula da el error {{value}}.',
    cell_merged:
      'Esta celda está combinada con otras filas. Sepárala y llena cada fila.',
    text_invalid:
      'Debe ser texto simple, no una fecha ni caracteres ocultos. Escríbelo de nuevo.',
    text_too_long: 'Este texto es demasiado largo. Acórtalo.',
    number_truncated:
      'La hoja de cálculo lo redondeó a {{value}}. Dale formato de texto a la celda y escríbelo de nuevo.',
    amount_required: '“{{value}}” no tiene un valor.',
    amount_invalid:
      '“{{value}}” no es un valor. Escríbelo en números y sin signo, como 10.000.',
    amount_fraction:
      '“{{value}}” tiene más decimales de los que admite la moneda.',
    amount_too_large: '“{{value}}” es demasiado alto.',
    percent_required: '“{{value}}” no tiene un número.',
    percent_invalid: '“{{value}}” no es un porcentaje. Escríbelo como 5,5%.',
    percent_fraction:
      '“{{value}}” tiene más de dos decimales. Escríbelo como 5,25%.',
    percent_too_large: '“{{value}}” es más del 100%.',
    percent_ambiguous:
      '“{{value}}” puede ser una fracción o un porcentaje. Escríbelo con el signo %.',
    integer_invalid: '“{{value}}” no es un número entero.',
    integer_out_of_range: '“{{value}}” está fuera del rango permitido.',
    boolean_invalid: 'Escribe Sí o No en lugar de “{{value}}”.',
    choice_invalid:
      '“{{value}}” no es una opción de esta columna. Abajo están las opciones.',
    list_invalid:
      'Escribe hasta 7 dígitos por prefijo, separados por coma y espacio: 300, 301.',
    date_invalid:
      '“{{value}}” no es una fecha con año de cuatro dígitos. Escríbela como 2027-03-25.',
    date_ambiguous:
      '“{{value}}” puede ser dos fechas distintas. Escríbela como 2027-03-25.',
    date_outside_period: 'El {{value}} está fuera del periodo que escribiste.',
    code_duplicate: 'El código {{value}} ya está en una fila anterior.',
    code_similar:
      'Este código solo se diferencia de {{value}} en mayúsculas, espacios o ceros iniciales. Escríbelo exactamente igual.',
    amount_zero: 'Escribe un valor mayor que cero.',
    value_required: 'Escribe un valor fijo, o un mínimo y un máximo.',
    value_conflict: 'Escribe un valor fijo o un mínimo y un máximo, no ambos.',
    pin_needs_face_value: 'Un pin necesita un valor fijo.',
    range_incomplete: 'Escribe tanto el mínimo como el máximo.',
    range_inverted: 'El máximo no puede ser menor que el mínimo.',
    price_required: 'Escribe un descuento (0% si no hay) o un costo unitario.',
    price_conflict: 'Escribe un descuento o un costo unitario, no ambos.',
    discount_too_large: 'El descuento debe ser menor que el 100%.',
    cost_needs_face_value:
      'El costo unitario necesita un valor fijo. Usa un descuento.',
    cost_above_face_value: 'El costo no puede superar el valor del producto.',
    commission_above_charge:
      'La comisión no puede superar lo que paga el punto de venta.',
    prefixes_need_phone:
      'Solo los productos que se entregan a un celular llevan prefijos.',
    length_needs_account:
      'Solo los productos que se entregan a una cuenta llevan número de dígitos.',
  },
};
