import '../support/url_polyfill';
import {EMAIL_LOGIN, TEST_LOGIN, UNICODE_LOGIN} from '../../dev/test_login';
import {NotesServer} from '../../src/api/NotesServer';
import {
  createServerFixture,
  expectErrorCode,
  startServer,
} from '../support/server_fixture';

describe('account', () => {
  test.each([EMAIL_LOGIN, UNICODE_LOGIN])(
    'authenticates with the UTF-8 bytes of the login name $loginName',
    async login => {
      const {server, notesServer} = await createServerFixture({login});

      await notesServer.listNotes();

      const bytes = Buffer.from(`${login.loginName}:${login.appPassword}`);
      expect(server.requests[0].headers.authorization).toBe(
        `Basic ${bytes.toString('base64')}`,
      );
    },
  );

  test('returns the user id, which can differ from the login name', async () => {
    const {notesServer} = await createServerFixture({login: EMAIL_LOGIN});

    expect(await notesServer.getUser()).toEqual({
      userId: 'test user',
      displayName: 'Test User',
    });
  });

  test.each(['Notizen', 'Documents/Notes', ''])(
    'returns the notes path "%s" and the newest API version',
    async notesPath => {
      const {notesServer} = await createServerFixture({notesPath});

      expect(await notesServer.getSettings()).toEqual({
        notesPath,
        notesApiVersion: '1.4',
      });
    },
  );

  test('revokes its app password', async () => {
    const {notesServer} = await createServerFixture();

    await notesServer.revokeAppPassword();

    await expectErrorCode(notesServer.getUser(), 'unauthorized');
  });

  test('uses neither cookies nor the HTTP cache', async () => {
    const server = await startServer();
    const fetchSpy = jest.fn(fetch);

    await new NotesServer({
      ...TEST_LOGIN,
      serverUrl: server.url,
      fetch: fetchSpy,
    }).listNotes();

    expect(fetchSpy.mock.calls[0][1]).toMatchObject({
      credentials: 'omit',
      headers: {'Cache-Control': 'no-store'},
    });
  });
});

describe('notes', () => {
  test('returns a created note in the app’s field names', async () => {
    const {server, notesServer} = await createServerFixture();
    const fields = {
      title: 'Seeds',
      content: 'basil',
      category: 'Garden',
      favourite: true,
      modified: 1700000000,
    };

    const note = await notesServer.createNote(fields);

    const [{id, etag}] = server.getNotes();
    expect(note).toEqual({
      ...fields,
      remoteId: id,
      etag,
      readonly: false,
      hasError: false,
    });
  });

  test('sends only the given note fields in an update', async () => {
    const {server, notesServer} = await createServerFixture();
    const {id, etag} = server.createNote({content: 'Plan'});

    await notesServer.updateNote(id, etag, {
      favourite: false,
      id: 99,
      locked: true,
    });

    expect(server.requests[0].body).toEqual({favorite: false});
  });

  test('updates through a proxy that appends -gzip to ETag headers', async () => {
    const {server, notesServer} = await createServerFixture();
    server.configure({hasGzipProxy: true});
    const {id} = server.createNote({content: 'Plan'});
    const {etag} = await notesServer.getNote(id);

    await notesServer.updateNote(id, etag, {content: 'Plan v2'});

    expect(server.getNote(id).content).toBe('Plan v2');
  });

  test('rejects a stale update with the current note', async () => {
    const {server, notesServer} = await createServerFixture();
    const {id, etag} = server.createNote({content: 'Meet at 9'});
    server.updateNote(id, {content: 'Meet at 10'});

    const update = notesServer.updateNote(id, etag, {content: 'Meet at 11'});

    await expect(update).rejects.toMatchObject({
      code: 'preconditionFailed',
      serverNote: {remoteId: id, content: 'Meet at 10'},
    });
  });

  test('flags a note that the server cannot read', async () => {
    const {server, notesServer} = await createServerFixture();
    const {id} = server.createNote({content: 'Plan', isUnreadable: true});

    expect(await notesServer.getNote(id)).toMatchObject({hasError: true});
  });

  test('deletes a note', async () => {
    const {server, notesServer} = await createServerFixture();
    const {id} = server.createNote({content: 'Plan'});

    await notesServer.deleteNote(id);

    expect(server.getNotes()).toEqual([]);
  });
});

describe('listNotes', () => {
  test('separates changed notes from the stubs of unchanged notes', async () => {
    const {server, notesServer, clock} = await createServerFixture();
    const oldNote = server.createNote({content: 'Old'});
    await clock.advance(1000);
    const {lastModified} = await notesServer.listNotes();
    server.createNote({content: 'New'});

    const chunk = await notesServer.listNotes({pruneBefore: lastModified});

    expect(chunk).toMatchObject({
      notes: [{content: 'New'}],
      stubIds: [oldNote.id],
    });
  });

  test('continues from the cursor of a chunk', async () => {
    const {server, notesServer} = await createServerFixture();
    ['A', 'B', 'C'].forEach(content => server.createNote({content}));
    const {chunkCursor} = await notesServer.listNotes({chunkSize: 1});

    const chunk = await notesServer.listNotes({chunkSize: 1, chunkCursor});

    expect(chunk).toMatchObject({notes: [{content: 'B'}], pendingCount: 1});
  });

  test('returns lastModified 0 when a proxy removes the header', async () => {
    const {server, notesServer} = await createServerFixture();
    server.failNextRequest({status: 200, body: []});

    expect(await notesServer.listNotes()).toMatchObject({
      lastModified: 0,
      chunkCursor: null,
    });
  });
});
