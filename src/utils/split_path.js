export function splitPath(path) {
  return path.split('/').filter(Boolean);
}
