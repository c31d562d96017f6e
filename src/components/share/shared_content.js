import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {useServices} from '../common/app_context';
import {AppText} from '../common/app_text';

const THUMBNAIL_SIZE = 84;

// Laying out a whole shared file would block the screen for the sake of a few lines.
const MAX_TEXT_LENGTH = 2000;

export function SharedContent({share, lineCount}) {
  const styles = useStyles(createStyles);
  const {fileStorage} = useServices();
  return (
    <View style={styles.card}>
      {share.imagePaths.length > 0 && (
        <ScrollView
          contentContainerStyle={styles.thumbnails}
          horizontal
          showsHorizontalScrollIndicator={false}>
          {share.imagePaths.map((imagePath, index) => (
            <Image
              accessible
              aria-label={`Shared image ${index + 1}`}
              key={index}
              source={{uri: fileStorage.getFileUri(imagePath)}}
              style={styles.thumbnail}
            />
          ))}
        </ScrollView>
      )}
      {share.text !== '' && (
        <AppText numberOfLines={lineCount}>
          {share.text.slice(0, MAX_TEXT_LENGTH)}
        </AppText>
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      backgroundColor: colors.noteSurface,
      borderRadius: RADIUS.card,
      gap: SPACING.md,
      padding: SPACING.lg,
    },
    thumbnails: {gap: SPACING.sm},
    thumbnail: {
      borderRadius: RADIUS.block,
      height: THUMBNAIL_SIZE,
      width: THUMBNAIL_SIZE,
    },
  });
}
