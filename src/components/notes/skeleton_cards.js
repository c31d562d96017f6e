import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

const LINE_WIDTHS_BY_CARD = [
  ['45%', '80%', '25%'],
  ['60%', '70%', '35%'],
  ['35%', '90%', '20%'],
  ['55%', '65%', '30%'],
  ['40%', '75%', '25%'],
];

export function SkeletonCards() {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-busy aria-label="Loading notes" style={styles.list}>
      {LINE_WIDTHS_BY_CARD.map((lineWidths, cardIndex) => (
        <View
          key={cardIndex}
          style={[
            styles.card,
            {opacity: 1 - cardIndex / LINE_WIDTHS_BY_CARD.length},
          ]}>
          {lineWidths.map(width => (
            <View key={width} style={[styles.line, {width}]} />
          ))}
        </View>
      ))}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    list: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
    card: {
      backgroundColor: colors.noteSurface,
      borderRadius: RADIUS.card,
      gap: SPACING.md,
      padding: SPACING.lg,
    },
    line: {
      backgroundColor: colors.pressedOverlay,
      borderRadius: RADIUS.full,
      height: SPACING.md,
    },
  });
}
