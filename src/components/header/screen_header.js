import {GoBackButton} from './go_back_button';
import {HeaderBar, HeaderTitle} from './header_bar';

export function ScreenHeader({title}) {
  return (
    <HeaderBar>
      <GoBackButton />
      {title && <HeaderTitle>{title}</HeaderTitle>}
    </HeaderBar>
  );
}
