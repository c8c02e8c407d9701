import { isUtf8 } from 'node:buffer';

import { InputError } from '../../shared/InputError';

const LINE_FEED = 0x0a;

/** `bytes` starts at the beginning of line `firstLineNumber` and holds an invalid sequence. */
function createEncodingError(fileName: string, firstLineNumber: number, bytes: Buffer): InputError {
  // Latin-1 maps bytes to characters one to one, so it splits the lines without changing them.
  const lines = bytes
    .toString('latin1')
    .split('\n')
    .map((line) => Buffer.from(line, 'latin1'));
  const lineIndex = lines.findIndex((line) => !isUtf8(line));
  const characterIndex = [...new TextDecoder().decode(lines[lineIndex])].indexOf('\uFFFD');
  return new InputError(
    `${fileName}, line ${firstLineNumber + lineIndex}, character ${characterIndex + 1}: ` +
      'the text is not UTF-8, which GTFS requires; save the file as UTF-8',
  );
}

/** Yields the text of `chunks` without a byte order mark. Throws at the first invalid sequence. */
export async function* decodeUtf8(
  chunks: AsyncIterable<Buffer>,
  fileName: string,
  onBytesRead: (byteCount: number) => void,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let lineNumber = 1;
  // The bytes of line `lineNumber` that earlier chunks held.
  let lineParts: Buffer[] = [];

  function decodeChunk(chunk: Buffer, { stream }: { stream: boolean }): string {
    try {
      return decoder.decode(chunk, { stream });
    } catch {
      throw createEncodingError(fileName, lineNumber, Buffer.concat([...lineParts, chunk]));
    }
  }

  for await (const chunk of chunks) {
    onBytesRead(chunk.length);
    const text = decodeChunk(chunk, { stream: true });
    for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
      lineNumber++;
    }
    const lineStartIndex = chunk.lastIndexOf(LINE_FEED) + 1;
    lineParts = lineStartIndex === 0 ? [...lineParts, chunk] : [chunk.subarray(lineStartIndex)];
    yield text;
  }
  yield decodeChunk(Buffer.alloc(0), { stream: false });
}
