import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from '../common/app_text';

export function AccountCard({name, serverName}) {
  const styles = useStyles(createStyles);
  const [initial] = name.toUpperCase();
  return (
    <View accessible aria-label={`${name}, ${serverName}`} style={styles.card}>
      <View style={styles.avatar}>
        <AppText allowFontScaling={false} color="onAccent" variant="button">
          {initial}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText color="onSurfaceVariant" variant="metadata">
          {serverName}
        </AppText>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      alignItems: 'center',
      backgroundColor: colors.noteSurface,
      borderRadius: RADIUS.card,
      flexDirection: 'row',
      gap: SPACING.md,
      padding: SPACING.lg,
    },
    avatar: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: RADIUS.full,
      height: SIZE.touchTarget,
      justifyContent: 'center',
      width: SIZE.touchTarget,
    },
    text: {flex: 1},
  });
}
