/**
 * A refused request. `message` is fit to show the member, `status` is the HTTP status, and
 * `fieldErrors` maps a dotted field path, such as `rows.2.value`, to that field's message.
 */
export class DomainError extends Error {
  constructor(code, message, { status = 400, field, fieldErrors } = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.status = status;
    this.fieldErrors = field ? { [field]: message } : fieldErrors;
  }

  toJSON() {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

/** The answer for a missing record and for another member's record alike. */
export function createNotFoundError(recordName) {
  return new DomainError('not_found', `We couldn't find that ${recordName}.`, { status: 404 });
}

export function createUnauthorizedError() {
  return new DomainError('unauthorized', 'Please sign in again.', { status: 401 });
}

/** Names the field in issues for which the schema declares no message of its own. */
function describeIssue({ path, input }) {
  if (!path?.length) return 'The request is missing its data or is not in the expected form.';
  return `"${path.join('.')}" is ${input === undefined ? 'missing' : 'not valid'}.`;
}

/** Returns `input` as parsed by the zod `schema`, or throws a DomainError with `fieldErrors`. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input, { error: describeIssue });
  if (!error) return data;
  const fieldErrors = {};
  for (const { path, message } of error.issues) {
    if (path.length > 0) fieldErrors[path.join('.')] ??= message;
  }
  throw new DomainError('invalid_input', error.issues[0].message, { fieldErrors });
}
