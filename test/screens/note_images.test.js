import {screen, waitFor} from '@testing-library/react-native';
import {RETRY_DELAYS_MS} from '../../src/sync/images/UploadQueue';
import {
  chooseOption,
  launchApp,
  pressControl,
  pressRow,
} from '../support/app_fixture';
import {createImageBytes} from '../support/image_bytes';

async function openNote(content = 'text') {
  const app = await launchApp([{title: 'Trip', content}]);
  await pressRow('Trip');
  return app;
}

async function insertImage(app, imageOptions) {
  app.services.imagePicker.filePaths = [app.createImageFile(imageOptions)];
  await pressControl('Edit');
  await pressControl('Insert image');
  await chooseOption('Choose from library');
}

test('an image inserted offline opens full screen', async () => {
  const app = await openNote();
  app.services.connectivity.setConnected(false);
  await insertImage(app);
  await screen.findByDisplayValue(/\.images\//);
  await pressControl('Done');

  await pressControl('Image');

  expect(await screen.findByLabelText('Close image')).toBeOnTheScreen();
});

test('an unsupported file is refused and leaves the note unchanged', async () => {
  const app = await openNote();

  await insertImage(app, {format: 'heic'});

  expect(
    await screen.findByText(/Use a JPEG, PNG, GIF or WebP/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('text')).toBeOnTheScreen();
});

test('Retry uploads an image after five failed attempts', async () => {
  const app = await openNote();
  app.server.failNextRequest({
    method: 'PUT',
    path: 'webdav',
    status: 500,
    count: 5,
  });
  await insertImage(app);
  await screen.findByDisplayValue(/\.images\//);
  for (const delayMs of RETRY_DELAYS_MS) {
    await app.stores.imageStore.runUploads();
    await app.clock.advance(delayMs);
  }
  await screen.findByText('1 image couldn’t be uploaded.');

  await pressControl('Retry');

  await waitFor(() => expect(app.server.getFilePaths()).toHaveLength(1));
});

test('an image that was unavailable offline loads when the network returns', async () => {
  const app = await launchApp([{title: 'Trip', content: '![Tram](tram.png)'}]);
  app.server.putFile('Notes/tram.png', createImageBytes());
  app.services.connectivity.setConnected(false);
  await pressRow('Trip');
  await screen.findByText(/Not available offline/);
  await app.clock.advance(1000);

  app.services.connectivity.setConnected(true);

  expect(await screen.findByRole('button', {name: 'Tram'})).toBeOnTheScreen();
});

test('an image on another host waits for a tap', async () => {
  await openNote('![](https://images.example.org/a.png)');

  expect(
    await screen.findByText('Tap to load from images.example.org'),
  ).toBeOnTheScreen();
});
