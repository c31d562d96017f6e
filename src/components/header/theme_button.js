import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';

export const ThemeButton = observer(() => {
  const {theme, toggleTheme} = useStores().preferenceStore;
  const isDark = theme === 'dark';
  return (
    <IconButton
      icon={isDark ? Sun : Moon}
      label={isDark ? 'Switch to light mode' : 'Switch to dark mode'}
      onPress={toggleTheme}
    />
  );
});
