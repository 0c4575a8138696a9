import { MAX_UPLOAD_BYTES } from '@ramal/core/admin';

const MEBIBYTE = 1024 * 1024;

export const MAX_IMPORT_FILE_BYTES = MAX_UPLOAD_BYTES;
export const MAX_IMPORT_ROWS = 200_000;

/** Reading stops at this many problems. */
export const MAX_IMPORT_PROBLEMS = 200;

/** Non-empty rows searched for the header. */
export const MAX_HEADER_SEARCH_ROWS = 50;

/** Characters in one CSV row. */
export const MAX_ROW_LENGTH = 64 * 1024;

/** Total uncompressed size of an .xlsx archive. */
export const MAX_UNCOMPRESSED_BYTES = 256 * MEBIBYTE;
export const MAX_ARCHIVE_ENTRIES = 1_000;
export const MAX_SHARED_STRINGS = 2_000_000;
export const MAX_CELL_STYLES = 100_000;
export const MAX_XML_DEPTH = 32;

/** Characters in one XML tag or text node. */
export const MAX_XML_TOKEN_LENGTH = 256 * 1024;

/** The column limit of the .xlsx format. */
export const MAX_XLSX_COLUMNS = 16_384;
