import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {SIZE} from '../../theme/layout';
import {AppTextInput} from './app_text_input';
import {Icon} from './icon';
import {IconButton} from './icon_button';
import {SearchFrame} from './search_frame';

const MAX_QUERY_LENGTH = 200;

export function SearchField({value, onChangeText, style, ...inputProps}) {
  return (
    <SearchFrame style={style}>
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
    </SearchFrame>
  );
}
