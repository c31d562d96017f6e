import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {Touchable} from './touchable';

/** `labels` maps each value to its text. */
export function SegmentedControl({labels, value, onChange, style}) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.control, style]}>
      {Object.entries(labels).map(([segmentValue, label]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            aria-selected={isSelected}
            key={segmentValue}
            onPress={() => onChange(segmentValue)}
            role="tab"
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              style={styles.label}
              variant="messageLabel">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    control: {
      backgroundColor: colors.surfaceVariant,
      borderRadius: RADIUS.card,
      flexDirection: 'row',
      padding: 2,
    },
    segment: {
      borderRadius: RADIUS.block,
      flex: 1,
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
      padding: SPACING.xs,
    },
    selected: {backgroundColor: colors.background},
    label: {textAlign: 'center'},
  });
}
