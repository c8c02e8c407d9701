import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { decodeUtf8 } from './decodeUtf8';

function decodeInChunks(bytes: Buffer, chunkSize: number) {
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
  return text(decodeUtf8(Readable.from(chunks), 'stops.txt', jest.fn()));
}

describe.each([1, 3, 1000])('with chunks of %d bytes', (chunkSize) => {
  it('decodes characters of several bytes, the replacement character included', async () => {
    const content = 'Schönleinstr.\n€ \uFFFD\n';

    expect(await decodeInChunks(Buffer.from(content), chunkSize)).toBe(content);
  });

  it('names the line and character of a Latin-1 byte', async () => {
    const bytes = Buffer.concat([
      Buffer.from('name\r\nSchönleinstr.\r\nGörlitzer '),
      Buffer.from('Straße\r\nZoo\r\n', 'latin1'),
    ]);

    await expect(decodeInChunks(bytes, chunkSize)).rejects.toThrow(
      'stops.txt, line 3, character 15: the text is not UTF-8',
    );
  });

  it('names a character that the end of the file truncates', async () => {
    const bytes = Buffer.from('name\nSchö').subarray(0, -1);

    await expect(decodeInChunks(bytes, chunkSize)).rejects.toThrow('line 2, character 4');
  });
});
