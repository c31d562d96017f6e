import {sanitizeTitle} from '../markdown/title';
import {validateCategoryName} from '../utils/category_path';
import {formatCount} from '../utils/format';

const CATEGORY_NAME_ERRORS = {
  empty: 'Enter a name.',
  leadingDot: 'A name can’t start with a dot.',
  reservedSuffix: 'Nextcloud reserves names with this ending.',
  tooLong: 'This name is too long.',
};

export function getCategoryNameError(text) {
  const problem = validateCategoryName(text);
  if (problem?.code === 'invalidCharacter') {
    const isVisible = /[!-~]/.test(problem.character);
    const character = isVisible
      ? `“${problem.character}”`
      : 'an invisible character';
    return `Nextcloud doesn’t allow ${character} in a name.`;
  }
  return problem && CATEGORY_NAME_ERRORS[problem.code];
}

export function getTitleError(text) {
  const title = text.normalize('NFC').trim().replace(/\s+/g, ' ');
  const sanitizedTitle = sanitizeTitle(title);
  if (title === '') {
    return 'Enter a title.';
  }
  if (sanitizedTitle === title) {
    return null;
  }
  return getCategoryNameError(title) ?? 'This title is too long.';
}

export function describeSkippedNotes(skippedCount, pastParticiple) {
  return `${formatCount(skippedCount, 'read-only note')} couldn’t be ${pastParticiple}.`;
}
