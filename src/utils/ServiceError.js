/** A device service failure that callers distinguish by `code`. */
export class ServiceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}
