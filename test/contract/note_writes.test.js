import {setUpContractClient} from './contract_client';

const MODIFIED = 1700000000;

const client = setUpContractClient();

describe('create', () => {
  test('responds with every field of the note', async () => {
    const fields = {
      title: 'Groceries',
      content: '- [ ] milk',
      favorite: true,
      modified: MODIFIED,
    };

    const {json} = await client.postNote(fields);

    expect(json).toMatchObject({
      ...fields,
      id: expect.any(Number),
      etag: expect.stringMatching(/^[\da-f]{32}$/),
      category: client.category,
      readonly: false,
      error: false,
    });
  });

  test('is not idempotent', async () => {
    const firstNote = await client.createNote({content: 'Same'});

    const secondNote = await client.createNote({content: 'Same'});

    expect(secondNote.id).not.toBe(firstNote.id);
  });

  test.each(['', 'a\r\nb\r\n', 'a\0b', '  a \n\n', '🌱 漢字 שלום'])(
    'keeps the content %j',
    async content => {
      const {id} = await client.createNote({content});

      const {json} = await client.getNote(id);

      expect(json.content).toBe(content);
    },
  );

  test('removes U+FEFF from the content', async () => {
    const {content} = await client.createNote({content: '\uFEFFa\uFEFFb'});

    expect(content).toBe('ab');
  });
});

describe('If-Match', () => {
  test('accepts the quoted etag', async () => {
    const {id, etag} = await client.createNote({content: 'v1'});

    const response = await client.putNote(
      id,
      {content: 'v2'},
      {'If-Match': `"${etag}"`},
    );

    expect(response).toMatchObject({status: 200, json: {content: 'v2'}});
  });

  test.each(['ETAG', 'W/"ETAG"', '"ETAG-gzip"', '*'])(
    'refuses the form %s',
    async form => {
      const {id, etag} = await client.createNote({content: 'v1'});

      const {status} = await client.putNote(
        id,
        {content: 'v2'},
        {'If-Match': form.replace('ETAG', etag)},
      );

      expect(status).toBe(412);
    },
  );

  test('refuses the retry of an applied update, with the current note', async () => {
    const {id, etag} = await client.createNote({content: 'v1'});
    const headers = {'If-Match': `"${etag}"`};
    const {json: currentNote} = await client.putNote(
      id,
      {content: 'v2'},
      headers,
    );

    const response = await client.putNote(id, {content: 'v2'}, headers);

    expect(response).toMatchObject({status: 412, json: currentNote});
  });

  test('has no effect on DELETE', async () => {
    const {id} = await client.createNote();

    const response = await client.deleteNote(id, {'If-Match': '"stale"'});

    expect(response).toMatchObject({status: 200, json: []});
  });
});

describe('etag', () => {
  test.each([
    {content: 'v2'},
    {title: 'Other'},
    {favorite: true},
    {modified: MODIFIED + 1},
  ])('changes with %j', async fields => {
    const {id, etag} = await client.createNote({
      content: 'v1',
      modified: MODIFIED,
    });

    const {json} = await client.putNote(id, fields);

    expect(json.etag).not.toBe(etag);
  });

  test('changes with the category', async () => {
    const {id, etag, category} = await client.createNote();

    const {json} = await client.putNote(id, {category: `${category}/Sub`});

    expect(json.etag).not.toBe(etag);
  });

  test('returns to its earlier value together with the note', async () => {
    const fields = {content: 'v1', modified: MODIFIED};
    const {id, etag} = await client.createNote(fields);
    await client.putNote(id, {content: 'version 2'});

    const {json} = await client.putNote(id, fields);

    expect(json.etag).toBe(etag);
  });
});

describe('update', () => {
  test('sets modified to now when the content changes', async () => {
    const {id} = await client.createNote({content: 'v1', modified: MODIFIED});

    const {json} = await client.putNote(id, {content: 'v2'});

    expect(json.modified).toBeGreaterThan(MODIFIED);
  });

  test.each([
    {content: 'v1'},
    {content: 'v2', modified: MODIFIED},
    {title: 'Other'},
    {favorite: true},
  ])('keeps modified with %j', async fields => {
    const {id} = await client.createNote({content: 'v1', modified: MODIFIED});

    const {json} = await client.putNote(id, fields);

    expect(json.modified).toBe(MODIFIED);
  });

  test('ignores a body with a lone surrogate, and responds with 200', async () => {
    const note = await client.createNote({content: 'v1'});

    const response = await client.putNote(note.id, {
      title: 'a\ud83d',
      content: 'v2',
    });

    expect(response).toMatchObject({status: 200, json: note});
  });

  test('prefers an id in the body to the id in the path', async () => {
    const pathNote = await client.createNote();
    const bodyNote = await client.createNote();

    const {json} = await client.putNote(pathNote.id, {
      id: bodyNote.id,
      content: 'v2',
    });

    expect(json.id).toBe(bodyNote.id);
  });

  test('keeps the new content when the rename fails', async () => {
    const {id} = await client.createNote({title: 'Plan', content: 'v1'});

    const {status} = await client.putNote(id, {
      title: '漢'.repeat(100),
      content: 'v2',
    });

    const {json} = await client.getNote(id);
    expect(status).toBe(500);
    expect(json).toMatchObject({title: 'Plan', content: 'v2'});
  });
});

test.each(['getNote', 'putNote', 'deleteNote'])(
  '%s of a missing note is a 404 with the API header',
  async methodName => {
    const {id} = await client.createNote();
    await client.deleteNote(id);

    const {status, headers} = await client[methodName](id, {});

    expect(status).toBe(404);
    expect(headers.has('X-Notes-API-Versions')).toBe(true);
  },
);
