/** A route handler returns this to answer with `bytes` instead of JSON. */
export function createFileResponse(bytes, mimeType) {
  return { isFileResponse: true, bytes: Buffer.from(bytes), mimeType };
}

/** Serialises `result` as HTTP would, so that no live row or Date reaches the caller. */
export function buildResponse(status, result = {}) {
  return result.isFileResponse
    ? { status, headers: { 'content-type': result.mimeType }, body: result.bytes }
    : {
        status,
        headers: { 'content-type': 'application/json; charset=utf-8' },
        body: JSON.parse(JSON.stringify(result)),
      };
}
