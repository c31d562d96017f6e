import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {AppText} from '../common/app_text';

export function HeaderBar({children}) {
  return <View style={styles.bar}>{children}</View>;
}

/** Takes the free width between the header's buttons. */
export function HeaderTitle({children, ...props}) {
  return (
    <AppText
      numberOfLines={1}
      role="heading"
      style={styles.title}
      variant="cardTitle"
      {...props}>
      {children}
    </AppText>
  );
}

export function HeaderSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', padding: SPACING.xs},
  title: {flex: 1, marginLeft: SPACING.xs},
  spacer: {flex: 1},
});
