export const uploads = {
  dropPrompt: 'Drop the file here',
  limits: 'Excel (.xlsx) or CSV, up to {{maxSize}} MB and {{maxRows}} rows',
  choose: 'Choose file',
  chooseAnother: 'Choose another',
  fileRequired: 'Choose a file.',
  unreadable: 'We couldn’t open {{name}}. Choose it again.',
  reading: 'Reading the file…',
  guideTitle: 'What the file needs',
  rowRange: '{{first}}–{{last}} of {{total}}',
  row: 'Row',
  column: 'Column',
  problem: 'Problem',
  ignoredColumns_one:
    'We didn’t read the column {{titles}}. If you need it, check its title.',
  ignoredColumns_other:
    'We didn’t read the columns {{titles}}. If you need them, check their titles.',
  problemsTitle: 'Problems in the file',
  problemsHint: 'Nothing was saved. Fix these and choose the file again.',
  problems: {
    file_empty: 'The file has no rows of data.',
    file_too_large:
      'The file is larger than {{maxSize}} MB. Split it into smaller ones.',
    file_not_utf8:
      'The file’s text is not UTF-8. Save it as .xlsx or as “CSV UTF-8”.',
    file_unsupported:
      'We can’t read this kind of file. Save it as .xlsx or CSV, without a password.',
    file_corrupt: 'The file is damaged. Open it and save it again.',
    too_many_rows:
      'The file has more than {{value}} rows. Split it into smaller ones.',
    too_many_problems: 'Only the first {{value}} problems are listed.',
    multiple_sheets:
      'Several sheets have these columns: {{value}}. Keep only one.',
    header_not_found: 'We found no row with the column titles.',
    column_missing: 'This column is missing.',
    column_duplicate:
      'This column appears again as “{{value}}”. Keep only one.',
    row_too_long:
      'This row is too long. Look for a quotation mark that isn’t closed.',
    row_quotes_invalid:
      'A quotation mark in this row is misplaced or isn’t closed.',
    row_extra_cells:
      'This row has more cells than there are titles. Put values with commas in quotation marks.',
    cell_required:
      'This cell can’t be empty. If the row is a total or a comment, delete it.',
    cell_error: 'The formula gives the error {{value}}.',
    cell_merged:
      'This cell is merged across rows. Unmerge it and fill in each row.',
    text_invalid:
      'This must be plain text, not a date or hidden characters. Type it again.',
    text_too_long: 'This text is too long. Shorten it.',
    number_truncated:
      'The spreadsheet rounded this to {{value}}. Format the cell as text and type it again.',
    amount_required: '“{{value}}” has no amount.',
    amount_invalid:
      '“{{value}}” is not an amount. Write it in digits with no sign, like 10,000.',
    amount_fraction: '“{{value}}” has more decimals than the currency allows.',
    amount_too_large: '“{{value}}” is too large.',
    percent_required: '“{{value}}” has no number.',
    percent_invalid: '“{{value}}” is not a percentage. Write it like 5.5%.',
    percent_fraction:
      '“{{value}}” has more than two decimals. Write it like 5.25%.',
    percent_too_large: '“{{value}}” is more than 100%.',
    percent_ambiguous:
      '“{{value}}” could be a fraction or a percentage. Write it with a % sign.',
    integer_invalid: '“{{value}}” is not a whole number.',
    integer_out_of_range: '“{{value}}” is out of range.',
    boolean_invalid: 'Write Yes or No instead of “{{value}}”.',
    choice_invalid:
      '“{{value}}” is not an option for this column. The options are listed below.',
    list_invalid:
      'Write up to 7 digits for each prefix, with a comma and a space between them: 300, 301.',
    date_invalid:
      '“{{value}}” is not a date with a four-digit year. Write it like 2027-03-25.',
    date_ambiguous:
      '“{{value}}” could be two different dates. Write it like 2027-03-25.',
    date_outside_period: '{{value}} is outside the period you entered.',
    code_duplicate: 'The code {{value}} is already on an earlier row.',
    code_similar:
      'This code differs from {{value}} only in capitals, spaces or leading zeros. Write it exactly the same.',
    amount_zero: 'Enter an amount above zero.',
    value_required: 'Enter a face value, or a minimum and a maximum.',
    value_conflict: 'Enter a face value or a minimum and maximum, not both.',
    pin_needs_face_value: 'A PIN needs a fixed face value.',
    range_incomplete: 'Enter both the minimum and the maximum.',
    range_inverted: 'The maximum can’t be below the minimum.',
    price_required: 'Enter a discount (0% if there is none) or a unit cost.',
    price_conflict: 'Enter a discount or a unit cost, not both.',
    discount_too_large: 'The discount must be below 100%.',
    cost_needs_face_value:
      'A unit cost needs a fixed face value. Use a discount instead.',
    cost_above_face_value: 'The cost can’t be above the face value.',
    commission_above_charge: 'The commission can’t be more than the shop pays.',
    prefixes_need_phone: 'Only products delivered to a phone have prefixes.',
    length_needs_account:
      'Only products delivered to an account have a number of digits.',
  },
} as const;
