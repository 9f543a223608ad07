/** A refusal whose cause the member can act on. `code` names the cause; `message` holds no content. */
export class DocumentError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DocumentError';
    this.code = code;
  }
}
