import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  chooseCategoryAction,
  chooseMenuAction,
  chooseOption,
  fillField,
  findDrawerItem,
  findRow,
  launchApp,
  pressBackButton,
  pressControl,
  pressDrawerItem,
  pressRow,
} from '../support/app_fixture';

const NOTES = [
  {content: 'Groceries\n- [x] milk\n- [ ] lemons', category: 'Home'},
  {
    content: 'Release\nFirst line\nthe capacity plan',
    category: 'Work/Projects',
  },
  {content: 'Garden plan'},
];

describe('cards', () => {
  test('an empty account offers a new note', async () => {
    await launchApp();

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: 'New note'})).toHaveLength(1);
  });

  test('a card describes its note to screen readers', async () => {
    await launchApp(NOTES);

    expect(await findRow('Groceries')).toHaveAccessibleName(
      'Groceries, milk, Home, 1 of 2 done, 09:41',
    );
  });

  test('a screen reader can run a menu action', async () => {
    const app = await launchApp(NOTES);

    fireEvent(await findRow('Groceries'), 'accessibilityAction', {
      nativeEvent: {actionName: 'favourite'},
    });

    await waitFor(() =>
      expect(app.getSummary('Groceries').favourite).toBe(true),
    );
  });

  test('a swipe reveals Favourite and Delete', async () => {
    await launchApp([{content: 'Groceries'}]);
    await findRow('Groceries');

    act(() =>
      screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag('left'),
    );

    expect(screen.getByRole('button', {name: 'Favourite'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Delete'})).toBeOnTheScreen();
  });
});

describe('selection', () => {
  async function selectTwoNotes() {
    const app = await launchApp(NOTES);
    await chooseMenuAction('Groceries', 'Select');
    await screen.findByText('1 selected');
    await pressRow('Garden plan');
    return app;
  }

  test('moves every selected note', async () => {
    await selectTwoNotes();

    await pressControl('Move to category');
    await chooseOption('Projects');

    expect(await findDrawerItem('Work')).toHaveAccessibleName('Work, 3 notes');
  });

  test('deletes every selected note after one confirmation', async () => {
    const app = await selectTwoNotes();

    await pressControl('Delete');
    await screen.findByText('Delete 2 notes?');
    await pressControl('Delete');

    await waitFor(() => expect(app.visibleTitles).toEqual(['Release']));
  });

  test('ends with the back button', async () => {
    const app = await selectTwoNotes();

    await pressBackButton(app);

    expect(await screen.findByLabelText('Search notes')).toBeOnTheScreen();
  });

  test('survives the back press that closes a sheet', async () => {
    const app = await selectTwoNotes();
    await pressControl('Move to category');
    await screen.findByText('New category');

    await pressBackButton(app);

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('shows a snippet around the match', async () => {
    await launchApp(NOTES);

    await fillField('Search notes', 'capacity');

    expect(await screen.findByText(/the capacity plan/)).toBeOnTheScreen();
  });

  test('widens from a category to all notes', async () => {
    await launchApp(NOTES);
    await pressDrawerItem('Home');
    await fillField('Search notes', 'plan');

    await pressControl('Search all notes');

    expect(await screen.findByText('2 matches')).toBeOnTheScreen();
  });
});

describe('drawer', () => {
  test('expands a category to its sub-categories', async () => {
    await launchApp(NOTES);

    await pressDrawerItem('Expand Work');

    expect(await findDrawerItem('Projects')).toHaveAccessibleName(
      'Projects, 1 note',
    );
  });

  test('adds a category under the selected one', async () => {
    const app = await launchApp(NOTES);
    await pressDrawerItem('Home');
    await pressDrawerItem('Add category');

    await fillField('Category name', 'Shed');
    await pressControl('Inside Home', 'switch');
    await pressControl('Add');

    await findDrawerItem('Shed');
    expect(app.stores.categoryStore.localPaths).toEqual(['Home/Shed']);
  });

  test('explains a name that the server would alter, and does not accept it', async () => {
    await launchApp(NOTES);
    await chooseCategoryAction('Home', 'Rename');

    await fillField('Category name', 'Home: 2027');

    expect(
      screen.getByText('Nextcloud doesn’t allow “:” in a name.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Rename'})).toBeDisabled();
  });
});
