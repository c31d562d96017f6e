import {I18nManager} from 'react-native';
import {SIZE, SPACING} from '../../theme/layout';
import {TEXT_STYLES} from '../../theme/typography';

/** Centres one line of a checklist item beside its checkbox's touch target. */
export const CHECKLIST_PADDING =
  (SIZE.touchTarget - TEXT_STYLES.note.lineHeight) / 2;

/** Tells whether `row` runs against the layout direction of the app. */
export function isRowReversed(row) {
  return row.isRightToLeft !== I18nManager.getConstants().isRTL;
}

function isListContinued({containers, continuedCount}) {
  return containers.some(
    ({type, index}, depth) =>
      type === 'listItem' && (index > 0 || depth < continuedCount),
  );
}

function getTextDistance(row, previousRow) {
  const types = [row.type, previousRow.type];
  if (row.type === 'heading' || types.includes('divider')) {
    return SPACING.xl;
  }
  const isBetweenParagraphs = types.every(type => type === 'paragraph');
  return isBetweenParagraphs && isListContinued(row) ? SPACING.xs : SPACING.md;
}

/** Returns the space to add above `row`, in points. */
export function getRowGap(row, previousRow) {
  if (!previousRow || !row.isFirstChunk) {
    return 0;
  }
  const paddedRows = [row, previousRow].filter(({hasCheckbox}) => hasCheckbox);
  const padding = paddedRows.length * CHECKLIST_PADDING;
  return Math.max(getTextDistance(row, previousRow) - padding, 0);
}
