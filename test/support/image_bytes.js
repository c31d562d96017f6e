const SIGNATURES = {
  gif: 'GIF89a',
  heic: '\0\0\0\x18ftypheic',
  jpg: '\xff\xd8\xff\xe1',
  png: '\x89PNG\r\n\x1a\n',
  webp: 'RIFF\x24\0\0\0WEBPVP8 ',
};

/** Returns the signature of `format`, padded with zeros to `byteCount`. */
export function createImageBytes({format = 'png', byteCount = 100} = {}) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write(SIGNATURES[format], 'latin1');
  return bytes;
}
