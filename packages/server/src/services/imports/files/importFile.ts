// Loads a file to import, within a size limit.

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  InvalidInputError,
  PayloadTooLargeError,
  ServiceError,
} from '../../errors';

export const MEGABYTE = 1024 * 1024;

/** Reports a failure of the file system or of a parser as invalid input. */
export async function translateReadError<Result>(
  message: string,
  read: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    const reason = error instanceof Error ? error.message : String(error);
    throw new InvalidInputError(`${message} (${reason})`, { cause: error });
  }
}

export async function readImportFile(
  path: string,
  maxBytes: number
): Promise<Buffer> {
  // `end` is inclusive, so this reads at most one byte past the limit.
  const bytes = await translateReadError('The file cannot be read.', () =>
    buffer(createReadStream(path, { end: maxBytes }))
  );
  if (bytes.length === 0) throw new InvalidInputError('The file is empty.');
  if (bytes.length > maxBytes) {
    throw new PayloadTooLargeError(
      `The file is larger than the limit of ${maxBytes / MEGABYTE} MB.`
    );
  }
  return bytes;
}
