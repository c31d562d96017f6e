import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';

/** The rounded row around a search input. */
export function SearchFrame({style, children}) {
  const styles = useStyles(createStyles);
  return <View style={[styles.frame, style]}>{children}</View>;
}

function createStyles(colors) {
  return StyleSheet.create({
    frame: {
      alignItems: 'center',
      backgroundColor: colors.surfaceVariant,
      borderRadius: RADIUS.full,
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: SIZE.touchTarget,
      overflow: 'hidden',
      paddingLeft: SPACING.md,
    },
  });
}
