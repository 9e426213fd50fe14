import { createNotFoundError, DomainError, parseInput } from '@seedleaf/domain';
import { errorCodes } from 'fastify';

function compileValidator({ schema, httpPart }) {
  return (input) => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      return { error: httpPart === 'params' ? createNotFoundError('record') : error };
    }
  };
}

/**
 * Requests are parsed with each route's zod schemas. Responses are compared with theirs only in
 * tests, because that check costs more than the query of a typical route.
 */
export function registerValidation(app) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', (error, body) =>
      done(error && new DomainError('malformed_json', "The request isn't valid JSON."), body),
    ),
  );
  // axios and curl label even an empty POST as a form.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => {
    if (bytes.length > 0) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
    return {};
  });
}
