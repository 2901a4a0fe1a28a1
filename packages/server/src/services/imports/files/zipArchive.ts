// Unpacks entries of a zip archive into memory, within a size limit.

import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { PayloadTooLargeError } from '../../errors';
import { MEGABYTE } from './importFile';

interface UnpackOptions {
  maxUnpackedBytes: number;
  includesPath?(path: string): boolean;
}

/** Resolves to each entry's content by its path. */
export async function unpackZip(
  bytes: Buffer,
  { maxUnpackedBytes, includesPath = () => true }: UnpackOptions
): Promise<Map<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries: yauzl.Entry[] = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!includesPath(entry.fileName)) continue;
    entries.push(entry);
    // yauzl fails a stream that yields more than its declared size.
    unpackedBytes += entry.uncompressedSize;
  }
  if (unpackedBytes > maxUnpackedBytes) {
    throw new PayloadTooLargeError(
      `Unpacked, the file is larger than the limit of ${maxUnpackedBytes / MEGABYTE} MB.`
    );
  }

  const contentByPath = new Map<string, Buffer>();
  for (const entry of entries) {
    const content = await buffer(await archive.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) {
      throw new Error(`${entry.fileName} fails its CRC-32 check`);
    }
    contentByPath.set(entry.fileName, content);
  }
  return contentByPath;
}
