import {StyleSheet, Text} from 'react-native';
import {RADIUS} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {splitByRanges} from '../../utils/search_text';
import {AppText} from './app_text';

export function HighlightedText({text, ranges, ...props}) {
  const styles = useStyles(createStyles);
  return (
    <AppText {...props}>
      {splitByRanges(text, ranges).map(part =>
        part.range ? (
          <Text key={part.range.start} style={styles.highlight}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    highlight: {
      backgroundColor: colors.searchHighlight,
      borderRadius: RADIUS.inline,
      color: colors.onSurface,
    },
  });
}
