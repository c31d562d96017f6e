import isEqual from 'lodash/isEqual';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Image from 'lucide-react-native/icons/image';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Minus from 'lucide-react-native/icons/minus';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {IconButton} from '../common/icon_button';
import {KeyboardSpacer} from './keyboard_spacer';

// Props are compared by value, because `activeFormats` is a new array after
// every keystroke.
export const FormattingToolbar = memo(function FormattingToolbar({
  activeFormats,
  onToggleFormat,
  onInsertImage,
}) {
  const styles = useStyles(createStyles);

  function renderFormatButton(format, label, icon) {
    return (
      <IconButton
        icon={icon}
        isSelected={activeFormats.includes(format)}
        label={label}
        onPress={() => onToggleFormat(format)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <ScrollView
        aria-label="Formatting"
        contentContainerStyle={styles.buttons}
        fadingEdgeLength={SPACING.xxxl}
        horizontal
        keyboardShouldPersistTaps="always"
        role="toolbar"
        showsHorizontalScrollIndicator={false}>
        {renderFormatButton('bold', 'Bold', Bold)}
        {renderFormatButton('italic', 'Italic', Italic)}
        {renderFormatButton('heading', 'Heading', Heading)}
        {renderFormatButton('checklist', 'Checklist item', ListChecks)}
        {renderFormatButton('divider', 'Divider', Minus)}
        <IconButton icon={Image} label="Insert image" onPress={onInsertImage} />
        {renderFormatButton('bulletList', 'Bullet list', List)}
        {renderFormatButton('link', 'Link', Link)}
        {renderFormatButton('code', 'Code', Code)}
      </ScrollView>
      <KeyboardSpacer />
    </View>
  );
}, isEqual);

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      backgroundColor: colors.surface,
      borderTopColor: colors.outlineVariant,
      borderTopWidth: 1,
    },
    buttons: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: SPACING.xs,
    },
  });
}
