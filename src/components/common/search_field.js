import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppTextInput} from './app_text_input';
import {Icon} from './icon';
import {IconButton} from './icon_button';

const MAX_QUERY_LENGTH = 200;

export function SearchField({value, onChangeText, style, ...inputProps}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Icon size={SIZE.mediumIcon} source={Search} />
      <AppTextInput
        aria-label="Search notes"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
        placeholder="Search notes"
        value={value}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChangeText('')}
          size={SIZE.mediumIcon}
        />
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    field: {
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
