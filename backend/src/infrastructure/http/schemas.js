import { z } from 'zod';

export const emptyResponseSchema = z.object({});

/** Documents a response that is a file, as in `response: { 200: createBinaryResponse(type) }`. */
export function createBinaryResponse(mimeType) {
  return z.any().meta({ type: 'string', contentMediaType: mimeType, description: mimeType });
}
