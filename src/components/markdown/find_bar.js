import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layout';
import {formatNumber} from '../../utils/format';
import {AppText} from '../common/app_text';
import {AppTextInput} from '../common/app_text_input';
import {IconButton} from '../common/icon_button';
import {SearchFrame} from '../common/search_frame';
import {useAnnouncement} from '../common/use_announcement';
import {HeaderBar} from '../header/header_bar';

// Leaves room for the query beside the count at the largest text sizes.
const MAX_STATUS_FONT_SCALE = 1.3;

function formatStatus({query, matchCount, activeMatchIndex}) {
  if (query.trim() === '') {
    return '';
  }
  return matchCount === 0
    ? 'No matches'
    : `${formatNumber(activeMatchIndex + 1)} of ${formatNumber(matchCount)}`;
}

/** Replaces the note's header row while finding. `find` comes from useFind. */
export function FindBar({find, onClose, autoFocus}) {
  const status = formatStatus(find);
  useAnnouncement(status);
  return (
    <HeaderBar>
      <IconButton icon={X} label="Close find" onPress={onClose} />
      <SearchFrame style={styles.field}>
        <AppTextInput
          aria-label="Find in note"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={autoFocus}
          enterKeyHint="search"
          onChangeText={find.setQuery}
          placeholder="Find in note"
          value={find.query}
        />
        <AppText
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
          variant="metadata">
          {status}
        </AppText>
      </SearchFrame>
      <IconButton
        icon={ChevronUp}
        isDisabled={find.matchCount === 0}
        label="Previous match"
        onPress={find.selectPreviousMatch}
      />
      <IconButton
        icon={ChevronDown}
        isDisabled={find.matchCount === 0}
        label="Next match"
        onPress={find.selectNextMatch}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1, marginHorizontal: SPACING.xs, paddingRight: SPACING.md},
});
