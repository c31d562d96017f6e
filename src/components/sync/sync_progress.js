import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {formatCount, formatNumber} from '../../utils/format';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';

// A shorter sync ends before a bar could be read, and would only shift the list.
const MIN_TOTAL_COUNT = 10;

export const SyncProgress = observer(() => {
  const styles = useStyles(createStyles);
  const {progress} = useStores().syncStore.status;
  if (progress === null || progress.totalCount < MIN_TOTAL_COUNT) {
    return null;
  }

  const {completedCount, phase, totalCount} = progress;
  const label = `${formatNumber(completedCount)} of ${formatCount(totalCount, phase === 'push' ? 'change' : 'note')}`;
  return (
    <View
      accessible
      aria-label="Sync progress"
      aria-valuetext={label}
      role="progressbar"
      style={styles.container}>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${(100 * completedCount) / totalCount}%`},
          ]}
        />
      </View>
      <AppText color="onSurfaceVariant" variant="metadata">
        {label}
      </AppText>
    </View>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      gap: SPACING.sm,
      marginBottom: SPACING.md,
      marginHorizontal: SPACING.xl,
    },
    track: {backgroundColor: colors.outlineVariant, borderRadius: RADIUS.full},
    bar: {
      backgroundColor: colors.accent,
      borderRadius: RADIUS.full,
      height: SPACING.xs,
    },
  });
}
