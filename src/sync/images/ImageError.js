export const ImageErrorCode = {
  UNSUPPORTED_TYPE: 'unsupportedType',
  TOO_LARGE: 'imageTooLarge',
  UNREADABLE: 'imageUnreadable',
  NOT_SAVED: 'imageNotSaved',
  // The image is on another host, and the user has not asked to load it.
  NOT_REQUESTED: 'notRequested',
};

export class ImageError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ImageError';
    this.code = code;
  }
}
