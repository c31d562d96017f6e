import {fireEvent, render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeMenu} from '../../src/services/native_menu';
import {COLORS} from '../../src/theme/colors';

jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

const DELETE_ACTION = {
  id: 'delete',
  title: 'Delete',
  sfSymbol: 'trash',
  isDestructive: true,
};

function renderMenu(props) {
  return render(
    <NativeMenu actions={[DELETE_ACTION]} theme="light" {...props} />,
  ).root;
}

test('opens on a long press', () => {
  expect(renderMenu().props.shouldOpenOnLongPress).toBe(true);
});

test('reports the id of the selected action', () => {
  const onSelect = jest.fn();
  const menu = renderMenu({onSelect});

  fireEvent(menu, 'pressAction', {nativeEvent: {event: 'delete'}});

  expect(onSelect).toHaveBeenCalledWith('delete');
});

test('disables an action', () => {
  const menu = renderMenu({actions: [{...DELETE_ACTION, isDisabled: true}]});

  expect(menu.props.actions[0].attributes.disabled).toBe(true);
});

test('passes an SF Symbol only to iOS', () => {
  const [action] = renderMenu().props.actions;

  expect(action.image).toBe(Platform.select({ios: 'trash'}));
});

test.each(['light', 'dark'])(
  'marks a destructive action in the %s theme',
  theme => {
    const [action] = renderMenu({theme}).props.actions;

    expect(action).toMatchObject(
      Platform.select({
        android: {titleColor: COLORS[theme].error},
        ios: {attributes: {destructive: true}},
      }),
    );
  },
);
