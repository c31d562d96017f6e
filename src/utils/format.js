const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatCategory(path) {
  if (path === null) {
    return 'All notes';
  }
  return path === '' ? 'Uncategorised' : path.split('/').join(' / ');
}
