import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {NoteActionButton} from './note_action_button';

/** Reveals a round button for each action on a left swipe, which never acts by itself. */
export function SwipeActions({
  actions,
  isEnabled,
  isOpen,
  onOpenChange,
  children,
}) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);
  // The buttons mount on the first drag, which keeps cards cheap to scroll.
  const [hasButtons, setHasButtons] = useState(false);
  const wasOpenRef = useRef(false);

  // Another row was swiped, or the list has recycled this one.
  useEffect(() => {
    if (wasOpenRef.current && !isOpen) {
      swipeableRef.current.close();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  function runAction(action) {
    swipeableRef.current.close();
    action.run();
  }

  function renderButtons() {
    const width = actions.length * (SIZE.control + SPACING.md);
    return (
      <View style={[styles.buttons, {width}]}>
        {hasButtons &&
          actions.map(action => (
            <NoteActionButton
              action={action}
              color="primary"
              key={action.id}
              onPress={() => runAction(action)}
              style={[
                styles.button,
                action.isDestructive && styles.destructive,
              ]}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      childrenContainerStyle={styles.content}
      enabled={isEnabled}
      onSwipeableClose={() => setHasButtons(false)}
      onSwipeableOpenStartDrag={() => setHasButtons(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
      onSwipeableWillOpen={() => onOpenChange(true)}
      overshootFriction={8}
      ref={swipeableRef}
      renderRightActions={renderButtons}>
      {children}
    </Swipeable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    content: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg},
    buttons: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingBottom: SPACING.sm,
    },
    button: {
      backgroundColor: colors.primaryContainer,
      borderRadius: RADIUS.full,
      height: SIZE.control,
      width: SIZE.control,
    },
    destructive: {backgroundColor: colors.errorContainer},
  });
}
