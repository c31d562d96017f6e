import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Intercepts touches briefly after mounting, so that the second half of a
 * double tap does not press the control that has just appeared under it.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
