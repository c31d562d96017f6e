import {Image, StyleSheet} from 'react-native';
import {RADIUS, SIZE} from '../../theme/layout';
import {Touchable} from '../common/touchable';
import {ImagePlaceholder} from './image_placeholder';
import {useNoteImage} from './use_note_image';

// A taller image is scaled down, so that it does not fill several screens.
const MIN_ASPECT_RATIO = 0.4;

function SourceImage({source, alt, category, remoteId, onOpen}) {
  const [image, requestImage] = useNoteImage({source, category, remoteId});
  if (image.state !== 'loaded') {
    return <ImagePlaceholder image={image} onPress={requestImage} />;
  }

  const label = alt || 'Image';
  const size = {
    aspectRatio: Math.max(image.aspectRatio, MIN_ASPECT_RATIO),
    maxWidth: Math.max(image.width, SIZE.touchTarget),
  };
  return (
    <Touchable
      aria-label={label}
      isDisabled={!onOpen}
      onPress={() => onOpen({...image, label})}
      style={[styles.frame, size]}>
      <Image
        accessibilityIgnoresInvertColors
        resizeMode="contain"
        source={{uri: image.uri}}
        style={styles.image}
      />
    </Touchable>
  );
}

/**
 * The key discards the state of a recycled row. Consent to load one external
 * image must not pass to the next.
 */
export function NoteImage(props) {
  return <SourceImage key={props.source} {...props} />;
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.block, width: '100%'},
  image: {flex: 1},
});
