import {StackActions, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Folder from 'lucide-react-native/icons/folder';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SPACING} from '../../theme/layout';
import {formatCategory} from '../../utils/format';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {FilledButton} from '../common/button';
import {SearchField} from '../common/search_field';
import {SegmentedControl} from '../common/segmented_control';
import {useBottomPadding} from '../common/use_bottom_padding';
import {useIsShortWindow} from '../common/use_is_short_window';
import {SettingsGroup} from '../settings/settings_group';
import {LinkRow} from '../settings/settings_rows';
import {SharedContent} from './shared_content';
import {TargetNoteRow} from './target_note_row';

const MODE_LABELS = {create: 'New note', append: 'Append to existing'};

export const ShareForm = observer(({share}) => {
  const navigation = useNavigation();
  const {categoryActionStore, shareStore, snackbarStore} = useStores();
  const bottomPadding = useBottomPadding();
  const isShortWindow = useIsShortWindow();
  const [mode, setMode] = useState('create');
  const [category, setCategory] = useState('');
  const [query, setQuery] = useState('');
  const [targetId, setTargetId] = useState(null);
  const isAppending = mode === 'append';
  const notes = isAppending ? shareStore.findWritableNotes(query) : [];
  const target = isAppending
    ? notes.find(note => note.localId === targetId)
    : {category};

  // In landscape or above the keyboard, the shared content would hide the list.
  const needsRoomForNotes = isAppending && (isShortWindow || query !== '');

  async function pickCategory() {
    const path = await categoryActionStore.pickCategory({
      title: 'Category',
      selectedPath: category,
    });
    setCategory(path ?? category);
  }

  async function saveShare() {
    const note = await shareStore.saveShare(target);
    if (note) {
      snackbarStore.showMessage(`Saved to “${note.title}”`, {
        label: 'Open',
        onPress: () =>
          navigation.dispatch(
            StackActions.push('Note', {localId: note.localId}),
          ),
      });
    }
  }

  const header = (
    <View style={styles.header}>
      {!needsRoomForNotes && (
        <SharedContent lineCount={isAppending ? 3 : 8} share={share} />
      )}
      <SegmentedControl labels={MODE_LABELS} onChange={setMode} value={mode} />
      {isAppending ? (
        <SearchField onChangeText={setQuery} value={query} />
      ) : (
        <SettingsGroup>
          <LinkRow
            icon={Folder}
            onPress={pickCategory}
            title="Category"
            value={formatCategory(category)}
          />
        </SettingsGroup>
      )}
      {isAppending && notes.length === 0 && (
        <AppText color="onSurfaceVariant" style={styles.emptyMessage}>
          No notes match. Save it as a new note instead.
        </AppText>
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <FlashList
        data={notes}

        keyboardShouldPersistTaps="handled"
        keyExtractor={note => note.localId}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{disabled: true}}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({item}) => (
          <TargetNoteRow
            isSelected={item === target}
            note={item}
            onPress={() => setTargetId(item.localId)}
          />
        )}
      />
      <View style={[styles.footer, bottomPadding]}>
        <FilledButton
          isDisabled={!target || shareStore.isSaving}
          label="Save"
          onPress={saveShare}
        />
      </View>
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  form: {flex: 1},
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  emptyMessage: {textAlign: 'center'},
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
