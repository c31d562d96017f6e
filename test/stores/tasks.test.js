import {ServiceError} from '../../src/utils/ServiceError';
import {createStoreFixture} from '../support/store_fixture';

const NOTE = {content: 'Call the vet\nbefore noon'};
const SECOND_APP = {id: 'at.techbee.jtx', name: 'jtx Board'};

function sendToTasks(app) {
  return app.stores.noteActionStore.sendToTasks(app.getSummary('Call the vet'));
}

test('the only installed app gets the title and the content', async () => {
  const app = await createStoreFixture([NOTE]);

  await sendToTasks(app);

  expect(app.services.taskLauncher.tasks).toEqual([
    {appId: 'org.tasks', title: 'Call the vet', description: NOTE.content},
  ]);
});

test('with several apps, the first choice is remembered', async () => {
  const app = await createStoreFixture([NOTE]);
  const {taskLauncher} = app.services;
  taskLauncher.installedApps.push(SECOND_APP);
  await Promise.all([sendToTasks(app), app.answerDialog(SECOND_APP)]);

  await sendToTasks(app);

  expect(taskLauncher.tasks.map(task => task.appId)).toEqual([
    SECOND_APP.id,
    SECOND_APP.id,
  ]);
});

test('with no app, the message offers the share sheet', async () => {
  const app = await createStoreFixture([NOTE]);
  app.services.taskLauncher.installedApps = [];

  const [dialog] = await Promise.all([
    app.answerDialog(true),
    sendToTasks(app),
  ]);

  expect(dialog.title).toBe('No task app installed');
  expect(app.services.shareSheet.shares).toEqual([
    {title: 'Call the vet', text: NOTE.content},
  ]);
});

test('an app that does not open gives a message', async () => {
  const app = await createStoreFixture([NOTE]);
  app.services.taskLauncher.createTask = () =>
    Promise.reject(new ServiceError('openFailed'));

  await sendToTasks(app);

  expect(app.stores.snackbarStore.message.text).toContain('couldn’t be opened');
});
