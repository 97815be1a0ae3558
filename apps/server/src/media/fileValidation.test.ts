import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { generateVideoBytes } from '../../../../test/support/server/testMedia';
import { FileInspector } from './fileValidation';

const PNG_URL = new URL('../../../../test/fixtures/media/scaffold.png', import.meta.url);
const PNG_HEADER_BYTES = 33;

async function inspectChunks(chunks: Buffer[]) {
  const inspector = new FileInspector();
  await buffer(inspector.inspectContent(Readable.from(chunks), 'video'));
  return { mime: (await inspector.detectFileType())?.mime, sizeBytes: inspector.sizeBytes };
}

it('finds the type and size of a file that arrives one byte at a time', async () => {
  const chunks = [...generateVideoBytes(5000)].map((byte) => Buffer.of(byte));

  expect(await inspectChunks(chunks)).toEqual({ mime: 'video/mp4', sizeBytes: 5000 });
});

it('recognises a PNG that has 64 KiB of metadata before its pixels', async () => {
  const png = await readFile(PNG_URL);
  const metadata = Buffer.concat([Buffer.from('\0\x01\0\0tEXt'), Buffer.alloc(65_536 + 4)]);

  const chunks = [png.subarray(0, PNG_HEADER_BYTES), metadata, png.subarray(PNG_HEADER_BYTES)];

  expect(await inspectChunks(chunks)).toMatchObject({ mime: 'image/png' });
});
