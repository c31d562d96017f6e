import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {DISABLED_OPACITY, SIZE, SPACING} from '../../theme/layout';
import {AppText} from '../common/app_text';
import {Icon} from '../common/icon';
import {SwitchIndicator} from '../common/switch_indicator';
import {Touchable} from '../common/touchable';

/** `children` stand beside the text, or below it when both do not fit. */
function RowText({title, description, color, children}) {
  return (
    <View style={styles.content}>
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {description && (
          <AppText color="onSurfaceVariant" variant="metadata">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** A row that is not a control itself. `graphic` is an element. */
export function StatusRow({graphic, ...textProps}) {
  return (
    <View style={[styles.row, styles.statusRow]}>
      {graphic}
      <RowText {...textProps} />
    </View>
  );
}

export function ButtonRow({
  icon,
  title,
  description,
  value,
  color,
  children,
  ...props
}) {
  return (
    <Touchable style={styles.row} {...props}>
      <Icon color={color} source={icon} />
      <RowText color={color} description={description} title={title}>
        {value && (
          <AppText color="onSurfaceVariant" style={styles.text}>
            {value}
          </AppText>
        )}
      </RowText>
      {children}
    </Touchable>
  );
}

export function LinkRow(props) {
  return (
    <ButtonRow {...props}>
      <Icon size={SIZE.mediumIcon} source={ChevronRight} />
    </ButtonRow>
  );
}

export function SwitchRow({isChecked, isDisabled, ...props}) {
  return (
    <ButtonRow
      aria-checked={isChecked}
      isDisabled={isDisabled}
      role="switch"
      {...props}>
      <View style={isDisabled && styles.disabled}>
        <SwitchIndicator isChecked={isChecked} />
      </View>
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The button at the end of the row has padding of its own.
  statusRow: {paddingRight: SPACING.xs},
  content: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
  disabled: {opacity: DISABLED_OPACITY},
});
