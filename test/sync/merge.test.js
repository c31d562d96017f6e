import {moveNote} from '../../src/database/note_edits';
import {getSyncState, getVersion} from '../../src/database/note_state';
import {mergeServerNote} from '../../src/sync/merge';
import {buildSyncedNote} from '../../src/sync/server_notes';

const BASE = {
  remoteId: 1,
  etag: 'old',
  title: 'Base',
  content: 'Base ![](a.png)',
  category: '',
  favourite: false,
  readonly: false,
  modified: 100,
};
const SYNCED_NOTE = buildSyncedNote(BASE);

function mergeChanges(localFields, serverFields) {
  return mergeServerNote(
    {...SYNCED_NOTE, ...localFields},
    {...BASE, etag: 'new', ...serverFields},
  );
}

function createAttempts(...contents) {
  return contents.map(content => getVersion({...BASE, content}));
}

describe.each([
  [{title: 'New'}],
  [{content: 'New'}],
  [{category: 'New'}],
  [{favourite: true}],
])('the change %j', fields => {
  test('is taken from the server', () => {
    const {note} = mergeChanges({}, fields);

    expect(getVersion(note)).toEqual(getVersion({...BASE, ...fields}));
  });

  test('is kept when it is local', () => {
    const {note} = mergeChanges(fields, {});

    expect(note).toMatchObject(fields);
  });
});

test.each(['title', 'category'])(
  'takes the local %s when both sides changed it',
  field => {
    const {note} = mergeChanges({[field]: 'Local'}, {[field]: 'Remote'});

    expect(note[field]).toBe('Local');
  },
);

test('keeps the date of a local edit', () => {
  const {note} = mergeChanges(
    {content: 'Local', modified: 200},
    {modified: 300},
  );

  expect(note.modified).toBe(200);
});

test('is synced when both sides wrote the same text', () => {
  const {note, copy} = mergeChanges({content: 'Same'}, {content: 'Same'});

  expect(getSyncState(note)).toBe('synced');
  expect(copy).toBeUndefined();
});

describe('attempts', () => {
  const localFields = {
    content: 'Third',
    attempts: createAttempts('First', 'Second'),
  };

  test.each(['First', 'Second'])(
    'the server content %s is not a remote edit',
    content => {
      const {note, copy} = mergeChanges(localFields, {content});

      expect(note.content).toBe('Third');
      expect(copy).toBeUndefined();
    },
  );

  test.each([
    ['old', 2],
    ['new', 0],
  ])('with the %s etag, %i are kept', (etag, expectedCount) => {
    const {note} = mergeChanges(localFields, {etag});

    expect(note.attempts).toHaveLength(expectedCount);
  });

  test('a reverted attempt conflicts with a remote edit', () => {
    const {copy} = mergeChanges(
      {attempts: createAttempts('First')},
      {content: 'First and remote'},
    );

    expect(copy.content).toBe(BASE.content);
  });
});

describe('image links', () => {
  test('a local move does not conflict with a remote edit', () => {
    const {note} = mergeChanges(moveNote(SYNCED_NOTE, 'A'), {
      content: 'Remote ![](a.png)',
    });

    expect(note).toMatchObject({
      content: 'Remote ![](../a.png)',
      category: 'A',
      noticeCode: null,
    });
  });

  test('a remote move does not conflict with a local edit', () => {
    const {note} = mergeChanges(
      {content: 'Local ![](a.png)'},
      {content: 'Base ![](../a.png)', category: 'A'},
    );

    expect(note).toMatchObject({content: 'Local ![](../a.png)', category: 'A'});
  });

  test('moves on both sides leave the links of the local category', () => {
    const {note} = mergeChanges(moveNote(SYNCED_NOTE, 'A/B'), {
      content: 'Base ![](../a.png)',
      category: 'C',
    });

    expect(note.content).toBe('Base ![](../../a.png)');
  });

  test('a move that wrote only its content is not rewritten twice', () => {
    const movedNote = moveNote(SYNCED_NOTE, 'A');

    const {note} = mergeChanges(
      {...movedNote, attempts: [getVersion(movedNote)]},
      {content: movedNote.content},
    );

    expect(getVersion(note)).toEqual(getVersion(movedNote));
  });
});

describe('a conflict', () => {
  const serverFields = {title: 'Remote', content: 'Remote'};

  test("gives the note the server's content and title", () => {
    const {note} = mergeChanges(
      {title: 'Local', content: 'Local'},
      serverFields,
    );

    expect(note).toMatchObject({...serverFields, noticeCode: 'conflict'});
  });

  test('keeps a local move and favourite on the note', () => {
    const localFields = {category: 'Work', favourite: true};

    const {note} = mergeChanges(
      {...localFields, content: 'Local'},
      serverFields,
    );

    expect(note).toMatchObject(localFields);
  });

  test.each([
    ['Local', 'Remote (conflict copy)'],
    ['Typed title', 'Typed title (conflict copy)'],
  ])('with the local title %j names the copy %j', (title, expected) => {
    const {copy} = mergeChanges({title, content: 'Local'}, serverFields);

    expect(copy.title).toBe(expected);
  });

  test('locks the copy of a locked note', () => {
    const {copy} = mergeChanges({content: 'Local', locked: true}, serverFields);

    expect(copy.locked).toBe(true);
  });
});

describe('a note that became read-only', () => {
  test.each([
    ['rename', {title: 'Local'}],
    ['move', moveNote(SYNCED_NOTE, 'A')],
  ])('drops a pending %s and says so', (_name, localFields) => {
    const {note} = mergeChanges(localFields, {readonly: true});

    expect(note).toMatchObject({
      ...getVersion(BASE),
      noticeCode: 'readonlyChangeDropped',
    });
  });

  test('keeps a pending favourite', () => {
    const {note} = mergeChanges({favourite: true}, {readonly: true});

    expect(note).toMatchObject({favourite: true, noticeCode: null});
  });
});

test('a response with an error changes nothing but the failure code', () => {
  const {note} = mergeChanges(
    {},
    {hasError: true, readonly: true, content: 'Error'},
  );

  expect(note).toEqual({...SYNCED_NOTE, failureCode: 'unreadable'});
});
