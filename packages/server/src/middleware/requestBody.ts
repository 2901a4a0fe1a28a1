// Reads a request's body. Routes call it after authentication, so that an
// anonymous caller cannot make the server parse a staff-sized body.

import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { InvalidInputError, PayloadTooLargeError } from '../services/errors';

export const BODY_MEDIA_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
} as const;
export type BodyFormat = keyof typeof BODY_MEDIA_TYPES;

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

export function createBodyReader(
  format: BodyFormat,
  limitKilobytes: number
): BodyReader {
  const options = { limit: `${limitKilobytes}kb` };
  const parseBody = promisify(
    format === 'json' ? express.json(options) : express.urlencoded(options)
  );
  const mediaType = BODY_MEDIA_TYPES[format];

  return async (request, response) => {
    try {
      await parseBody(request, response);
    } catch (error) {
      if (error instanceof Error && 'status' in error && error.status === 413) {
        throw new PayloadTooLargeError(
          `The request body exceeds ${limitKilobytes} KB.`
        );
      }
      throw new InvalidInputError(
        `The request body is not valid ${mediaType}.`,
        { code: 'malformed_body' }
      );
    }
    if (request.body === undefined) {
      throw new InvalidInputError(
        `The request needs a body with Content-Type ${mediaType}.`,
        { code: 'malformed_body' }
      );
    }
    return request.body as unknown;
  };
}
