import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from './app_text';
import {TextButton} from './button';
import {Icon} from './icon';
import {useAnnouncement} from './use_announcement';

// The actions wrap onto their own row when the message would get less width.
const MIN_MESSAGE_WIDTH = 190;

const ICON_COLORS = {neutral: 'onSurface', notice: 'primary', error: 'error'};

/** `tone` is 'neutral', 'notice' or 'error'. Each action is {label, onPress}. */
export function Banner({icon, message, tone = 'neutral', actions = []}) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, styles[tone]]}>
      <View style={styles.content}>
        <Icon color={ICON_COLORS[tone]} size={SIZE.mediumIcon} source={icon} />
        <AppText style={styles.message} variant="message">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(({label, onPress}) => (
          <TextButton
            color={tone === 'error' ? 'error' : 'primary'}
            key={label}
            label={label}
            onPress={onPress}
            textVariant="messageLabel"
          />
        ))}
      </View>
    </View>
  );
}

export function ErrorBanner({message, actions = [], onRetry}) {
  const retryActions = onRetry ? [{label: 'Retry', onPress: onRetry}] : [];
  return (
    <Banner
      actions={[...actions, ...retryActions]}
      icon={CircleAlert}
      message={message}
      tone="error"
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    banner: {
      alignItems: 'center',
      borderRadius: RADIUS.block,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      marginBottom: SPACING.sm,
      marginHorizontal: SPACING.lg,
    },
    neutral: {backgroundColor: colors.surfaceVariant},
    notice: {backgroundColor: colors.primaryContainer},
    error: {backgroundColor: colors.errorContainer},
    content: {
      alignItems: 'center',
      flexBasis: MIN_MESSAGE_WIDTH,
      flexDirection: 'row',
      flexGrow: 1,
      gap: SPACING.sm,
      padding: SPACING.md,
    },
    message: {flex: 1},
    actions: {
      flexDirection: 'row',
      flexShrink: 1,
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
  });
}
