import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet, {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from '../common/app_text';
import {useAnnouncement} from '../common/use_announcement';
import {useBackHandler} from '../common/use_back_handler';

// The sheet's own ScrollView passes `simultaneousHandlers`, which only the legacy
// components of gesture-handler 3 accept. Without it, dragging cancels scrolling.
export function SheetScrollView({initialOffset, children}) {
  const handlers = useScrollHandlers();
  return (
    <LegacyScrollView
      bounces={false}
      onContentSizeChange={() =>
        handlers.ref.current.scrollTo({y: initialOffset, animated: false})
      }
      {...handlers}>
      {children}
    </LegacyScrollView>
  );
}

/**
 * Opens when mounted. `renderContent` receives `closeSheet(result)`, and
 * `onClose` receives that result, or null if the user dismissed the sheet.
 */
export function BottomSheet({title, renderContent, onClose}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  // The library positions a sheet once, so a rotation mounts a new one.
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef(null);
  const resultRef = useRef(null);
  useAnnouncement(title);

  function closeSheet(result) {
    resultRef.current = result;
    sheetRef.current.hide();
  }

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, [windowHeight]);

  // The library's own handler outlives the sheet after a rotation, and would
  // then swallow every later press.
  useBackHandler(() => closeSheet(null));

  return (
    <ActionSheet
      backdropProps={{'aria-label': 'Close', role: 'button'}}
      closeOnPressBack={false}
      containerStyle={styles.sheet}
      defaultOverlayOpacity={1}
      disableElevation
      drawUnderStatusBar={false}
      gestureEnabled
      indicatorStyle={styles.handle}
      isModal={false}
      key={windowHeight}
      onClose={() => onClose(resultRef.current)}
      overlayColor={colors.backdrop}
      ref={sheetRef}>
      <AppText
        numberOfLines={2}
        role="heading"
        style={styles.title}
        variant="subtitle">
        {title}
      </AppText>
      <View style={styles.content}>{renderContent(closeSheet)}</View>
    </ActionSheet>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      maxWidth: SIZE.maxFormWidth,
    },
    handle: {
      backgroundColor: colors.onSurfaceVariant,
      height: SPACING.xs,
      marginTop: SPACING.sm,
      opacity: 0.5,
      width: SPACING.xxxl,
    },
    title: {
      flexShrink: 0,
      marginHorizontal: SPACING.xl,
      marginVertical: SPACING.md,
    },
    content: {flexShrink: 1, paddingBottom: SPACING.sm},
  });
}
