import GitMerge from 'lucide-react-native/icons/git-merge';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {FilledButton, TextButton} from '../common/button';
import {useBottomPadding} from '../common/use_bottom_padding';

const KEEP_LABELS = {
  keepServer: 'Keep server version',
  keepLocal: 'Keep my version',
  keepBoth: 'Keep both',
};

// On a phone in portrait, this gives "Merge both" a row of its own.
const MERGE_BUTTON_WIDTH = 240;

export function ConflictChoices({choices, canMerge, onChoose}) {
  const styles = useStyles(createStyles);
  const bottomPadding = useBottomPadding(SPACING.md);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.buttons, bottomPadding]}
      style={styles.panel}>
      {canMerge && (
        <FilledButton
          icon={GitMerge}
          label="Merge both"
          onPress={() => onChoose('merge')}
          style={styles.mergeButton}
        />
      )}
      {Object.entries(KEEP_LABELS).map(([choice, label]) => (
        <TextButton
          isDisabled={!choices.includes(choice)}
          key={choice}
          label={label}
          onPress={() => onChoose(choice)}
          style={styles.keepButton}
          textVariant="messageLabel"
        />
      ))}
    </ScrollView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    panel: {
      borderTopColor: colors.outlineVariant,
      borderTopWidth: 1,
      flexGrow: 0,
      maxHeight: '45%',
    },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
    mergeButton: {flexBasis: MERGE_BUTTON_WIDTH, flexGrow: 1},
    keepButton: {
      backgroundColor: colors.surfaceVariant,
      flexGrow: 1,
      flexShrink: 1,
    },
  });
}
