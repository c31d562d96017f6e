import fs from 'node:fs';
import {dirname} from 'node:path';

/** Writes `content` at `path`, with its parent directories. Returns `path`. */
export function createFile(path, content) {
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, content);
  return path;
}
