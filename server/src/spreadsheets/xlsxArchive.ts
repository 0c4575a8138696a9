// Streams the XML parts of an .xlsx archive within the import limits.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import {
  MAX_ARCHIVE_ENTRIES,
  MAX_UNCOMPRESSED_BYTES,
  MAX_XML_DEPTH,
  MAX_XML_TOKEN_LENGTH,
} from './importLimits';
import { TableFileError } from './tableProblems';

const CHUNK_BYTES = 16 * 1024;

export type XlsxArchive = {
  zipFile: ZipFile;
  entriesByPath: Map<string, Entry>;
};

export type XmlAttributes = Record<string, string>;

/** Element names have no namespace prefix. `text` is that of a leaf element. */
export type XmlHandlers = {
  onOpen?: (
    name: string,
    attributes: XmlAttributes,
    parentName?: string,
  ) => void;
  onClose?: (name: string, text: string, parentName?: string) => void;
};

/** The ZIP, zlib and XML libraries report malformed input as plain errors. */
function toTableFileError(error: unknown): TableFileError {
  return error instanceof TableFileError
    ? error
    : new TableFileError('file_corrupt');
}

/** Checks the declared sizes. yauzl fails any entry that inflates past its own. */
export async function openArchive(file: Buffer): Promise<XlsxArchive> {
  try {
    const zipFile = await fromBufferPromise(file, { validateEntrySizes: true });
    if (zipFile.entryCount > MAX_ARCHIVE_ENTRIES) {
      throw new TableFileError('file_too_large');
    }
    const entriesByPath = new Map<string, Entry>();
    let uncompressedBytes = 0;
    for await (const entry of zipFile.eachEntry()) {
      entriesByPath.set(entry.fileName, entry);
      uncompressedBytes += entry.uncompressedSize;
    }
    if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
      throw new TableFileError('file_too_large');
    }
    return { zipFile, entriesByPath };
  } catch (error) {
    throw toTableFileError(error);
  }
}

/** yauzl delivers an uncompressed entry as a single buffer, so it is split here. */
async function* readEntryChunks(
  zipFile: ZipFile,
  entry: Entry,
): AsyncGenerator<Buffer> {
  const stream: AsyncIterable<Buffer> =
    await zipFile.openReadStreamPromise(entry);
  for await (const bytes of stream) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      yield bytes.subarray(start, start + CHUNK_BYTES);
    }
  }
}

/** Returns a function that takes each chunk of a document, then null. */
function createXmlConsumer({
  onOpen,
  onClose,
}: XmlHandlers): (chunk: string | null) => void {
  const parser = new SaxesParser({ xmlns: false });
  const openElementNames: string[] = [];
  let text = '';
  let lengthSinceOpenTag = 0;
  parser.on('opentag', tag => {
    if (openElementNames.length >= MAX_XML_DEPTH) {
      throw new TableFileError('file_corrupt');
    }
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    onOpen?.(name, tag.attributes, openElementNames.at(-1));
    openElementNames.push(name);
    text = '';
    lengthSinceOpenTag = 0;
  });
  const appendText = (content: string) => {
    text += content;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const name = openElementNames.pop() ?? '';
    onClose?.(name, text, openElementNames.at(-1));
  });
  return chunk => {
    lengthSinceOpenTag += chunk?.length ?? 0;
    parser.write(chunk);
    if (lengthSinceOpenTag > MAX_XML_TOKEN_LENGTH) {
      throw new TableFileError('file_too_large');
    }
  };
}

/** Calls `handlers` for the part at `path`, pausing after each chunk. */
export async function* streamXmlPart(
  archive: XlsxArchive,
  path: string,
  handlers: XmlHandlers,
): AsyncGenerator<void> {
  const entry = archive.entriesByPath.get(path);
  if (!entry) {
    throw new TableFileError('file_corrupt');
  }
  const consumeXml = createXmlConsumer(handlers);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let checksum = 0;
  try {
    for await (const bytes of readEntryChunks(archive.zipFile, entry)) {
      checksum = crc32(bytes, checksum);
      consumeXml(decoder.decode(bytes, { stream: true }));
      yield;
      await yieldToEventLoop();
    }
    consumeXml(null);
  } catch (error) {
    throw toTableFileError(error);
  }
  // yauzl does not verify checksums.
  if (checksum !== entry.crc32) {
    throw new TableFileError('file_corrupt');
  }
}

/** Calls `handlers` for the whole part at `path`. */
export async function parseXmlPart(
  archive: XlsxArchive,
  path: string,
  handlers: XmlHandlers,
): Promise<void> {
  const chunks = streamXmlPart(archive, path, handlers);
  let step = await chunks.next();
  while (!step.done) {
    step = await chunks.next();
  }
}
