import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  chooseOption,
  editNote,
  fillField,
  findRow,
  launchApp,
  pressBackButton,
  pressControl,
  pressRow,
} from '../support/app_fixture';

async function openNote(fields, otherNotes = []) {
  const app = await launchApp([{title: 'Trip', ...fields}, ...otherNotes]);
  await pressRow('Trip');
  return app;
}

async function runMenuAction(title) {
  await pressControl('More');
  await chooseOption(title);
}

async function expectServerContent(app, content) {
  await waitFor(() => expect(app.getSummary('Trip').syncState).toBe('dirty'));
  await app.runSync();
  expect(app.getServerNote('Trip').content).toBe(content);
}

describe('preview', () => {
  test('ticking a box changes only that character', async () => {
    const app = await openNote({content: '- [ ] passport \r\n- [ ] maps\r\n'});

    await pressControl('maps', 'checkbox');

    await expectServerContent(app, '- [ ] passport \r\n- [x] maps\r\n');
  });

  test('Uncheck all clears every ticked box', async () => {
    const app = await openNote({content: '- [x] passport\n- [X] maps'});

    await runMenuAction('Uncheck all');

    await expectServerContent(app, '- [ ] passport\n- [ ] maps');
  });

  test('Undo restores the ticks after Uncheck all', async () => {
    await openNote({content: '- [x] passport'});
    await runMenuAction('Uncheck all');
    await screen.findByRole('checkbox', {checked: false});

    await pressControl('Undo');

    expect(
      await screen.findByRole('checkbox', {checked: true}),
    ).toBeOnTheScreen();
  });

  test('a read-only note says so and offers no way to edit', async () => {
    await openNote({content: '- [ ] passport', readonly: true});

    expect(await screen.findByText(/This note is read-only/)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox')).toBeDisabled();
    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });

  test('a read-only note has no Uncheck all', async () => {
    await openNote({content: '- [x] passport', readonly: true});

    await pressControl('More');

    await screen.findByText('Share text');
    expect(screen.queryByText('Uncheck all')).toBeNull();
  });

  test('find counts the matches and steps through them', async () => {
    await openNote({content: 'tram\n\nbus\n\nTram'});
    await pressControl('Find');
    await fillField('Find in note', 'tram');

    await pressControl('Next match');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('the back button closes find before the note', async () => {
    const app = await openNote({content: 'tram'});
    await pressControl('Find');

    await pressBackButton(app);

    expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  });

  test('a search result opens at its match', async () => {
    await launchApp([
      {
        title: 'Trip',
        content: `${'filler\n\n'.repeat(200)}the **funicular** closes\n\nafter the match`,
      },
    ]);
    await fillField('Search notes', 'funicular');

    await pressRow('Trip');

    expect(await screen.findByText('after the match')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test.each(['[[Food]]', '[Food](Food.md)'])(
    '%s opens that note',
    async link => {
      await openNote({content: link}, [{content: 'Food\n\nsardines'}]);

      await pressControl('Food', 'link');

      expect(await screen.findByText('sardines')).toBeOnTheScreen();
    },
  );

  test('a missing target is created on request', async () => {
    const app = await openNote({content: '[[Packing]]', category: 'Travel'});

    await pressControl('Packing', 'link');
    await pressControl('Create');

    expect(
      await screen.findByRole('heading', {name: 'Packing'}),
    ).toBeOnTheScreen();
    expect(app.getSummary('Packing').category).toBe('Travel');
  });
});

describe('menu', () => {
  test('Rename changes the title in the list', async () => {
    await openNote({content: 'text'});
    await runMenuAction('Rename');

    await fillField('Title', 'Lisbon');
    await pressControl('Rename');
    await pressControl('Back');

    expect(await findRow('Lisbon')).toBeOnTheScreen();
  });

  test('Share text hands the note to the share sheet', async () => {
    const app = await openNote({content: 'text'});

    await runMenuAction('Share text');

    await waitFor(() =>
      expect(app.services.shareSheet.shares).toEqual([
        {title: 'Trip', text: 'text'},
      ]),
    );
  });

  test('Delete returns to the list', async () => {
    await openNote({content: 'text'});
    await runMenuAction('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('Send to tasks has the text just typed, without waiting for the save timer', async () => {
    const app = await launchApp();
    await pressControl('New note');
    await fillField('Note text', 'Call the vet\nbefore noon');
    await pressControl('Done');

    await pressControl('Send to tasks');

    await waitFor(() =>
      expect(app.services.taskLauncher.tasks).toMatchObject([
        {title: 'Call the vet', description: 'Call the vet\nbefore noon'},
      ]),
    );
  });
});

describe('editor', () => {
  test('Done discards a new note that is still empty', async () => {
    await launchApp();
    await pressControl('New note');

    await pressControl('Done');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('shows a remote edit when nothing is unsaved', async () => {
    const app = await openNote({content: 'Monday'});
    await pressControl('Edit');
    app.updateServerNote('Trip', {content: 'Friday'});

    await app.runSync();

    expect(await screen.findByDisplayValue('Friday')).toBeOnTheScreen();
  });

  test('keeps the cursor through a save and a sync', async () => {
    const app = await launchApp([{title: 'Trip', content: 'red'}]);
    await editNote('Trip', 'red green');
    fireEvent(screen.getByLabelText('Note text'), 'selectionChange', {
      nativeEvent: {selection: {start: 0, end: 3}},
    });
    await app.clock.advance(1000);
    await expectServerContent(app, 'red green');

    await pressControl('Bold');

    expect(await screen.findByDisplayValue('**red** green')).toBeOnTheScreen();
  });

  test('updates the live preview when typing pauses', async () => {
    const app = await openNote({content: 'Monday'});
    await pressControl('Edit');
    await pressControl('Live preview');
    await fillField('Note text', '# Friday');

    await app.clock.advance(300);

    expect(
      await screen.findByRole('heading', {name: 'Friday'}),
    ).toBeOnTheScreen();
  });
});
