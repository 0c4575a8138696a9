// Reads the workbook-level parts that are needed to interpret worksheet cells.
import { posix } from 'node:path';
import {
  MAX_ARCHIVE_ENTRIES,
  MAX_CELL_STYLES,
  MAX_SHARED_STRINGS,
} from './importLimits';
import { TableFileError } from './tableProblems';
import { parseXmlPart, type XlsxArchive } from './xlsxArchive';
import { unescapeXlsxText, type DateSystem } from './xlsxFormat';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

const BUILT_IN_PERCENT_FORMAT_IDS = [9, 10];
const BUILT_IN_DATE_FORMAT_IDS = [
  14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47,
];

// Quoted text, [colour] and [$currency] tags, and escaped or padding characters.
const FORMAT_LITERALS = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;

/** `minDigits` is set by formats such as `0000000`, which show leading zeros. */
type NumberStyle = {
  type: 'number' | 'percent' | 'date';
  minDigits?: number;
};

export type Workbook = {
  visibleSheetNamesByPath: Map<string, string>;
  dateSystem: DateSystem;
  sharedStrings: string[];
  /** Indexed by a cell's `s` attribute. */
  numberStyles: NumberStyle[];
};

type Relationship = { id: string; type: string; path: string };

function checkCountLimit(count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new TableFileError('file_too_large');
  }
}

/** True for a run of a string's text, and false for its phonetic annotation. */
export function isTextRun(name: string, parentName?: string): boolean {
  return name === 't' && parentName !== 'rPh';
}

async function readRelationships(
  archive: XlsxArchive,
): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await parseXmlPart(archive, RELATIONSHIPS_PATH, {
    onOpen(name, { Id = '', Type = '', Target = '' }) {
      if (name === 'Relationship') {
        const path = posix.resolve('/xl', Target).slice(1);
        relationships.push({ id: Id, type: posix.basename(Type), path });
        checkCountLimit(relationships.length, MAX_ARCHIVE_ENTRIES);
      }
    },
  });
  return relationships;
}

async function readSharedStrings(
  archive: XlsxArchive,
  path: string,
): Promise<string[]> {
  const sharedStrings: string[] = [];
  let currentString = '';
  await parseXmlPart(archive, path, {
    onClose(name, text, parentName) {
      if (isTextRun(name, parentName)) {
        currentString += unescapeXlsxText(text);
      } else if (name === 'si') {
        sharedStrings.push(currentString);
        checkCountLimit(sharedStrings.length, MAX_SHARED_STRINGS);
        currentString = '';
      }
    },
  });
  return sharedStrings;
}

function getBuiltInStyle(formatId: number): NumberStyle {
  if (BUILT_IN_PERCENT_FORMAT_IDS.includes(formatId)) {
    return { type: 'percent' };
  }
  return {
    type: BUILT_IN_DATE_FORMAT_IDS.includes(formatId) ? 'date' : 'number',
  };
}

function parseFormatCode(formatCode: string): NumberStyle {
  const tokens = formatCode.replace(FORMAT_LITERALS, '');
  if (tokens.includes('%')) {
    return { type: 'percent' };
  }
  if (/[dmyhs]/i.test(tokens)) {
    return { type: 'date' };
  }
  return { type: 'number', minDigits: /^0+$/.test(tokens) ? tokens.length : 0 };
}

async function readNumberStyles(
  archive: XlsxArchive,
  path: string,
): Promise<NumberStyle[]> {
  const customStylesByFormatId = new Map<number, NumberStyle>();
  const numberStyles: NumberStyle[] = [];
  await parseXmlPart(archive, path, {
    onOpen(name, { numFmtId, formatCode = '' }, parentName) {
      const formatId = Number(numFmtId);
      if (name === 'numFmt' && parentName === 'numFmts') {
        customStylesByFormatId.set(formatId, parseFormatCode(formatCode));
        checkCountLimit(customStylesByFormatId.size, MAX_CELL_STYLES);
      } else if (name === 'xf' && parentName === 'cellXfs') {
        numberStyles.push(
          customStylesByFormatId.get(formatId) ?? getBuiltInStyle(formatId),
        );
        checkCountLimit(numberStyles.length, MAX_CELL_STYLES);
      }
    },
  });
  return numberStyles;
}

export async function readWorkbook(archive: XlsxArchive): Promise<Workbook> {
  if (!archive.entriesByPath.has(WORKBOOK_PATH)) {
    throw new TableFileError('file_unsupported');
  }
  const relationships = await readRelationships(archive);
  const stringsPart = relationships.find(
    ({ type }) => type === 'sharedStrings',
  );
  const stylesPart = relationships.find(({ type }) => type === 'styles');
  const workbook: Workbook = {
    visibleSheetNamesByPath: new Map(),
    dateSystem: 1900,
    sharedStrings: stringsPart
      ? await readSharedStrings(archive, stringsPart.path)
      : [],
    numberStyles: stylesPart
      ? await readNumberStyles(archive, stylesPart.path)
      : [],
  };
  await parseXmlPart(archive, WORKBOOK_PATH, {
    onOpen(name, attributes) {
      const { date1904, state = 'visible' } = attributes;
      if (name === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) {
        workbook.dateSystem = 1904;
      } else if (name === 'sheet' && state === 'visible') {
        // The attribute is usually `r:id`, but its namespace prefix is arbitrary.
        const [, relationshipId] =
          Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
        const sheetPart = relationships.find(({ id }) => id === relationshipId);
        if (sheetPart?.type === 'worksheet') {
          workbook.visibleSheetNamesByPath.set(
            sheetPart.path,
            attributes.name ?? '',
          );
        }
      }
    },
  });
  return workbook;
}
