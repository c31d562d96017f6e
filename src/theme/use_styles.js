import memoize from 'lodash/memoize';
import {useTheme} from 'react-native-paper';

const getMemoizedFactory = memoize(createStyles => memoize(createStyles));

/** Returns `createStyles(colors)`, computed once for each theme. */
export function useStyles(createStyles) {
  const {colors} = useTheme();
  return getMemoizedFactory(createStyles)(colors);
}
