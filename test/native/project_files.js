import fs from 'node:fs';
import path from 'node:path';

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(getProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in `text`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
