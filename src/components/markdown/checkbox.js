import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {Icon} from '../common/icon';
import {Touchable} from '../common/touchable';
import {LineBox} from './line_box';
import {CHECKLIST_PADDING} from './row_layout';

/** Without `onToggle` the checkbox is read-only. */
export function Checkbox({checkbox, label, onToggle, style}) {
  const styles = useStyles(createStyles);
  const {isChecked, offset} = checkbox;
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={label || 'Empty item'}
      isDisabled={!onToggle}
      onPress={() => onToggle(offset)}
      role="checkbox"
      style={[styles.touchTarget, style]}>
      <LineBox>
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && (
            <Icon color="onAccent" size={SIZE.mediumIcon} source={Check} />
          )}
        </View>
      </LineBox>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // The negative margin aligns the box, not its touch target, with the text.
    touchTarget: {
      alignItems: 'center',
      alignSelf: 'flex-start',
      borderRadius: RADIUS.card,
      justifyContent: 'center',
      marginHorizontal: (SIZE.icon - SIZE.touchTarget) / 2,
      paddingVertical: CHECKLIST_PADDING,
      width: SIZE.touchTarget,
    },
    box: {
      alignItems: 'center',
      borderColor: colors.onSurfaceVariant,
      borderRadius: RADIUS.checkbox,
      borderWidth: 1.5,
      height: SIZE.icon,
      justifyContent: 'center',
      width: SIZE.icon,
    },
    checkedBox: {backgroundColor: colors.accent, borderColor: colors.accent},
  });
}
