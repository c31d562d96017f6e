import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from '../common/app_text';
import {Icon} from '../common/icon';
import {Touchable} from '../common/touchable';

const PLACEHOLDERS = {
  loading: {icon: ImageIcon, message: 'Loading image…'},
  offline: {icon: CloudOff, message: 'Not available offline. Tap to retry.'},
  unavailable: {icon: ImageOff, message: 'Image unavailable. Tap to retry.'},
};

function getPlaceholder({state, url}) {
  if (state === 'external') {
    return {icon: Globe, message: `Tap to load from ${new URL(url).hostname}`};
  }
  return PLACEHOLDERS[state];
}

export function ImagePlaceholder({image, onPress}) {
  const styles = useStyles(createStyles);
  const {icon, message} = getPlaceholder(image);
  return (
    <Touchable
      isDisabled={image.state === 'loading'}
      onPress={onPress}
      style={styles.placeholder}>
      <Icon source={icon} />
      <AppText
        color="onSurfaceVariant"
        style={styles.message}
        variant="message">
        {message}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      backgroundColor: colors.surfaceVariant,
      borderRadius: RADIUS.block,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xxxl,
    },
    message: {textAlign: 'center'},
  });
}
