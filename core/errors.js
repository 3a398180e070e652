/** An input that a schema or business rule refuses. `message` and `fields` are shown to users. */
export class RuleError extends Error {
  constructor(code, message, fields) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.fields = fields;
  }
}

/** Creates a RuleError whose message a form shows at `fieldName`. */
export function createFieldError(code, fieldName, message) {
  return new RuleError(code, message, { [fieldName]: message });
}
