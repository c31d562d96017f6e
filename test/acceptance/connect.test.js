import {screen} from '@testing-library/react-native';
import {
  fillField,
  findRow,
  launchSignedOutApp,
  pressControl,
} from '../support/app_fixture';

async function startLogin({server}) {
  await fillField('Server address', server.url);
  await pressControl('Connect');
}

test('1: approval in the browser leads to a list of all server notes', async () => {
  const app = await launchSignedOutApp([
    {content: 'Groceries'},
    {content: 'Plan', category: 'Work'},
  ]);
  await startLogin(app);
  await screen.findByText('Waiting for approval');

  app.server.approveLogin();
  await app.clock.advance(2000);

  expect(await findRow('Groceries')).toBeOnTheScreen();
  expect(await findRow('Plan')).toBeOnTheScreen();
});

test('1: Connect asks for the address and for no password', async () => {
  await launchSignedOutApp();

  const fields = screen.UNSAFE_getAllByType('TextInput');

  expect(fields.map(field => field.props['aria-label'])).toEqual([
    'Server address',
  ]);
});

test('2: a server without the add-on gives an error that says so', async () => {
  const app = await launchSignedOutApp();
  app.server.configure({addOnState: 'disabled'});

  await startLogin(app);

  expect(
    await screen.findByText('Notes add-on not found on this server'),
  ).toBeOnTheScreen();
});
