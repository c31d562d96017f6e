import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import {RefreshControl} from 'react-native';
import {FakeNativeMenu} from '../../dev/fake_services/fake_native_menu';
import {App} from '../../src/screens/App';
import {PhoneSafeArea} from './render_component';
import {createSignedOutFixture, createStoreFixture} from './store_fixture';

// Responses from the real database and server update the stores at any time,
// as on a phone. Tests wait for the screen, and React schedules its own work.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export function renderApp(fixture) {
  render(<App rootStore={fixture.stores} />, {wrapper: PhoneSafeArea});
  return fixture;
}

export async function launchSignedOutApp(notes) {
  return renderApp(
    await createSignedOutFixture(notes, {NativeMenu: FakeNativeMenu}),
  );
}

export async function launchApp(notes) {
  return renderApp(
    await createStoreFixture(notes, {NativeMenu: FakeNativeMenu}),
  );
}

export async function relaunchApp(fixture) {
  screen.unmount();
  await fixture.relaunch();
  renderApp(fixture);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

/** Finds the card or row whose label is `title`, or starts with it and a comma. */
export function findRow(title, options) {
  return screen.findByLabelText(
    new RegExp(`^${escapeRegExp(title)}(,|$)`),
    options,
  );
}

// The drawer becomes accessible through an animated prop, which Jest does not apply.
export function findDrawerItem(title) {
  return findRow(title, {includeHiddenElements: true});
}

export async function pressDrawerItem(title) {
  fireEvent.press(await findDrawerItem(title));
}

export async function pressRow(title) {
  fireEvent.press(await findRow(title));
}

/** Presses an option of the open sheet, and waits until the sheet has closed. */
export async function chooseOption(name) {
  const option = (await screen.findAllByRole('button', {name})).at(-1);
  fireEvent.press(option);
  await waitFor(() => expect(option).not.toBeOnTheScreen());
}

export async function chooseMenuAction(rowTitle, actionTitle) {
  fireEvent(await findRow(rowTitle), 'longPress');
  await chooseOption(actionTitle);
}

export async function chooseCategoryAction(categoryName, actionTitle) {
  await pressControl('Open categories');
  fireEvent(await findDrawerItem(categoryName), 'longPress');
  await chooseOption(actionTitle);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function editNote(title, text) {
  await pressRow(title);
  await pressControl('Edit');
  await fillField('Note text', text);
}

export async function openSettings() {
  await pressControl('Open categories');
  await pressDrawerItem('Settings');
}

export function pullToRefresh() {
  return fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

export function pressBackButton({services}) {
  return act(async () => services.backButton.press());
}

export function findSyncIndicator(stateLabel) {
  return screen.findByRole('button', {
    name: 'Sync now',
    value: {text: stateLabel},
  });
}

/** Every text and string prop in the rendered tree, hidden or not. */
export function getRenderedStrings() {
  return screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => [...node.children, ...Object.values(node.props)])
    .filter(value => typeof value === 'string')
    .join('\n');
}
