import {FlashList} from '@shopify/flash-list';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {formatCount} from '../../utils/format';
import {AppText} from '../common/app_text';
import {HighlightedText} from '../common/highlighted_text';
import {Icon} from '../common/icon';
import {IconLabel} from '../common/icon_label';

const VERSIONS = {
  server: {icon: Cloud, label: 'Server version'},
  local: {icon: Smartphone, label: 'My version'},
};

function Legend() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.legend}>
      {Object.entries(VERSIONS).map(([type, version]) => (
        <IconLabel
          color="onSurface"
          key={type}
          style={[styles.legendItem, styles[type]]}
          {...version}
        />
      ))}
    </View>
  );
}

function ComparisonRow({row}) {
  const styles = useStyles(createStyles);
  if (row.type === 'collapsed') {
    return (
      <AppText
        color="onSurfaceVariant"
        style={styles.collapsed}
        variant="metadata">
        {formatCount(row.lineCount, 'unchanged line')}
      </AppText>
    );
  }

  const version = VERSIONS[row.type];
  return (
    <View
      accessible
      aria-label={`${version?.label ?? 'Both versions'}: ${row.text}`}
      style={[styles.row, styles[row.type]]}>
      <View style={styles.gutter}>
        {version && <Icon size={SIZE.smallIcon} source={version.icon} />}
      </View>
      <HighlightedText
        color={version ? 'onSurface' : 'onSurfaceVariant'}
        ranges={row.changedRanges}
        style={styles.text}
        text={row.text}
        variant="excerpt"
      />
    </View>
  );
}

export function ComparisonList({rows}) {
  return (
    <FlashList
      data={rows}
      getItemType={row => row.type}
      keyExtractor={row => String(row.key)}
      ListHeaderComponent={<Legend />}
      renderItem={({item}) => <ComparisonRow row={item} />}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
    },
    legendItem: {
      borderRadius: RADIUS.full,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    row: {
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: SPACING.xl,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    server: {backgroundColor: colors.surfaceVariant},
    local: {backgroundColor: colors.primaryContainer},
    gutter: {paddingTop: 3, width: SIZE.smallIcon},
    text: {flex: 1},
    collapsed: {padding: SPACING.md, textAlign: 'center'},
  });
}
