export const NoteErrorCode = Object.freeze({
  TOO_LARGE: 'tooLarge',
  READONLY: 'readonly',
  MISSING: 'missing',
  EMPTY_TITLE: 'emptyTitle',
  CHANGED: 'changed',
});

/** A refused change to a note. Nothing was written. */
export class NoteError extends Error {
  constructor(code) {
    super(`Note change refused with code ${code}`);
    this.name = 'NoteError';
    this.code = code;
  }
}
