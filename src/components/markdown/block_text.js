import {StyleSheet} from 'react-native';
import {FONTS} from '../../theme/typography';
import {AppText} from '../common/app_text';
import {isRowReversed} from './row_layout';

const HEADING_VARIANTS = {1: 'title', 2: 'subtitle'};
const ROW_VARIANTS = {
  paragraph: 'note',
  code: 'code',
  frontMatter: 'metadata',
  table: 'excerpt',
};

function getVariant({type, level}) {
  return level ? (HEADING_VARIANTS[level] ?? 'cardTitle') : ROW_VARIANTS[type];
}

function isQuotedParagraph({type, containers}) {
  return (
    type === 'paragraph' &&
    containers.some(container => container.type === 'quote')
  );
}

function findTableCell(nodes) {
  return nodes.find(({type}) => type === 'td')?.sourceMeta;
}

/**
 * Returns the font for text of `row` inside the syntax tree's `nodes`. Each
 * weight and slant is its own family, so nested marks cannot inherit them.
 */
export function getFontFamily(row, nodes) {
  if (row.type === 'code') {
    return FONTS.monospace;
  }
  const isStrong = nodes.some(({type}) => type === 'strong');
  // Emphasis is upright inside a quote, which is italic.
  const isItalic =
    nodes.some(({type}) => type === 'em') !== isQuotedParagraph(row);
  if (row.level in HEADING_VARIANTS) {
    return isItalic ? FONTS.serifItalic : FONTS.serif;
  }
  const isHeading = row.level || findTableCell(nodes)?.isHeader;
  if (isItalic) {
    return isStrong || isHeading ? FONTS.boldItalic : FONTS.italic;
  }
  if (isStrong) {
    return FONTS.bold;
  }
  return isHeading ? FONTS.semiBold : FONTS.regular;
}

/** The outermost text element of a paragraph, heading, code block or cell. */
export function BlockText({row, parentNodes, children}) {
  const isChecked = row.hasCheckbox && row.containers.at(-1).checkbox.isChecked;
  const isSecondary =
    isChecked || isQuotedParagraph(row) || row.type === 'frontMatter';
  const startAlignment =
    isRowReversed(row) && row.type !== 'code' ? 'right' : 'left';
  return (
    <AppText
      aria-level={row.level}
      color={isSecondary ? 'onSurfaceVariant' : 'onSurface'}
      role={row.level ? 'heading' : undefined}
      selectable
      style={[
        {
          fontFamily: getFontFamily(row, parentNodes),
          textAlign: findTableCell(parentNodes)?.alignment ?? startAlignment,
        },
        isChecked && styles.checked,
      ]}
      variant={getVariant(row)}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  checked: {textDecorationLine: 'line-through'},
});
