import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from '../common/app_text';
import {Checkbox} from './checkbox';
import {LineBox} from './line_box';
import {isRowReversed} from './row_layout';

// Deeper levels are not indented further, so that their text stays on screen.
const MAX_VISIBLE_DEPTH = 6;
const BULLET_SIZE = 6;
const QUOTE_BAR_WIDTH = 3;
// In points, in the note font.
const DIGIT_WIDTH = 11.5;
const PERIOD_WIDTH = 6;

/** All items of a list get the width that its last number needs. */
function getMarkerWidth({list, checkbox}, fontScale) {
  if (!list.isOrdered || checkbox) {
    return SIZE.icon;
  }
  const digitCount = String(list.firstNumber + list.itemCount - 1).length;
  const numberWidth = (digitCount * DIGIT_WIDTH + PERIOD_WIDTH) * fontScale;
  return Math.max(numberWidth, SIZE.icon);
}

/**
 * Draws `row.containers[depth]` beside the row: a quote bar, or else a checkbox,
 * number or bullet in the first row of a list item and an indent in the others.
 */
export function ContainerMarker({row, depth, gap, label, onToggleCheckbox}) {
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const container = row.containers[depth];
  const isContinued = depth < row.continuedCount;
  const gapStyle = {marginTop: gap};
  const innerCount = row.containers.length - 1 - depth;

  if (innerCount >= MAX_VISIBLE_DEPTH) {
    return null;
  }
  if (container.type === 'quote') {
    return <View style={[styles.quoteBar, !isContinued && gapStyle]} />;
  }
  const width = getMarkerWidth(container, fontScale);
  if (isContinued) {
    return <View style={innerCount > 0 ? styles.indent : {width}} />;
  }
  if (container.checkbox) {
    return (
      <Checkbox
        checkbox={container.checkbox}
        label={label}
        onToggle={onToggleCheckbox}
        style={gapStyle}
      />
    );
  }
  if (container.list.isOrdered) {
    return (
      <AppText
        color="onSurfaceVariant"
        style={[
          styles.number,
          isRowReversed(row) && styles.reversedNumber,
          row.isRightToLeft && styles.rightToLeft,
          gapStyle,
          {minWidth: width},
        ]}
        variant="note">
        {`${container.list.firstNumber + container.index}.`}
      </AppText>
    );
  }
  const isFilled = container.depth % 2 === 0;
  return (
    <LineBox style={[styles.bulletFrame, gapStyle, {width}]}>
      <View style={[styles.bullet, isFilled && styles.filledBullet]} />
    </LineBox>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    quoteBar: {backgroundColor: colors.accent, width: QUOTE_BAR_WIDTH},
    indent: {width: SPACING.md},
    number: {fontVariant: ['tabular-nums'], textAlign: 'right'},
    reversedNumber: {textAlign: 'left'},
    rightToLeft: {writingDirection: 'rtl'},
    bulletFrame: {alignSelf: 'flex-start'},
    bullet: {
      borderColor: colors.onSurfaceVariant,
      borderRadius: RADIUS.full,
      borderWidth: 1,
      height: BULLET_SIZE,
      width: BULLET_SIZE,
    },
    filledBullet: {backgroundColor: colors.onSurfaceVariant},
  });
}
