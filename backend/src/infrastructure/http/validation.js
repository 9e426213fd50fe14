import { createNotFoundError, DomainError, parseInput } from '@seedleaf/domain';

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
}
