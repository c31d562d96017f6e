import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Spinner} from './spinner';
import {useIsShortWindow} from './use_is_short_window';

const CIRCLE_SIZE = 96;
const ICON_SIZE = 44;

/** An icon in a circle (a spinner without `icon`), a title and one sentence. */
export function StatusMessage({
  icon,
  title,
  titleVariant = 'subtitle',
  message,
  children,
}) {
  const styles = useStyles(createStyles);
  const isShortWindow = useIsShortWindow();
  const Graphic = icon ? Icon : Spinner;
  return (
    <View style={styles.container}>
      <View style={!isShortWindow && styles.circle}>
        <Graphic color="primary" size={ICON_SIZE} source={icon} />
      </View>
      <AppText role="heading" style={styles.text} variant={titleVariant}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      alignItems: 'center',
      alignSelf: 'center',
      flexGrow: 1,
      gap: SPACING.md,
      justifyContent: 'center',
      maxWidth: SIZE.maxFormWidth,
      padding: SPACING.xxxl,
      width: '100%',
    },
    circle: {
      alignItems: 'center',
      backgroundColor: colors.primaryContainer,
      borderRadius: RADIUS.full,
      height: CIRCLE_SIZE,
      justifyContent: 'center',
      marginBottom: SPACING.md,
      width: CIRCLE_SIZE,
    },
    text: {alignSelf: 'stretch', textAlign: 'center'},
    message: {marginBottom: SPACING.md},
  });
}
