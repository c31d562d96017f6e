import {setUpContractClient} from './contract_client';

const client = setUpContractClient();

describe('title', () => {
  test('is not derived from the content', async () => {
    const {json} = await client.postNote({content: '# Heading'});

    expect(json.title).toBe('New note');
  });

  test.each([
    ['a*b|c/d\\e:f"g<h>i?j #%&+[]', 'abcdefghij #%&+[]'],
    [' ..hidden', 'hidden'],
    ['Plan v1.2... ', 'Plan v1.2...'],
    ['one\ttab\u00A0x\ntwo', 'one tab x'],
    ['two  spaces', 'two  spaces'],
    ['???', 'New note'],
    ['🛒 Shop', '🛒 Shop'],
    [`${'a'.repeat(99)}🌱🌱`, `${'a'.repeat(99)}🌱`],
    [`${'a'.repeat(99)} b`, `${'a'.repeat(99)} `],
  ])('%j becomes %j', async (title, expectedTitle) => {
    const note = await client.createNote({title});

    expect(note.title).toBe(expectedTitle);
  });

  test.each([
    ['Same', 'Same (2)'],
    ['Same (2)', 'Same (3)'],
    ['x'.repeat(100), `${'x'.repeat(96)} (2)`],
  ])('of a second %j is %j', async (title, expectedTitle) => {
    await client.createNote({title});

    const note = await client.createNote({title});

    expect(note.title).toBe(expectedTitle);
  });

  test('takes the lowest unused number', async () => {
    await client.createNote({title: 'Same'});
    const {id} = await client.createNote({title: 'Same'});
    await client.createNote({title: 'Same'});
    await client.deleteNote(id);

    const note = await client.createNote({title: 'Same'});

    expect(note.title).toBe('Same (2)');
  });

  test('is not numbered when it differs by case', async () => {
    await client.createNote({title: 'Same'});

    const note = await client.createNote({title: 'same'});

    expect(note.title).toBe('same');
  });

  test('keeps its number when it is sent again without it', async () => {
    await client.createNote({title: 'Same'});
    const {id} = await client.createNote({title: 'Same'});

    const {json} = await client.putNote(id, {title: 'Same'});

    expect(json.title).toBe('Same (2)');
  });

  test('is numbered on a move', async () => {
    const {category} = await client.createNote({title: 'Same'});
    const {id} = await client.createNote({
      title: 'Same',
      category: `${category}/Sub`,
    });

    const {json} = await client.putNote(id, {category});

    expect(json.title).toBe('Same (2)');
  });

  test.each(['漢'.repeat(100), 'a\u0001b'])('%j is refused', async title => {
    const {status} = await client.postNote({title});

    expect([404, 500]).toContain(status);
  });
});

// A real server's response to the write itself still has the decomposed form.
test('stores the title and the category in NFC', async () => {
  const {id} = await client.createNote({
    title: 'Cafe\u0301',
    category: `${client.category}/Cafe\u0301`,
  });

  const {json} = await client.getNote(id);

  expect(json).toMatchObject({
    title: 'Caf\u00E9',
    category: `${client.category}/Caf\u00E9`,
  });
});

describe('category', () => {
  test.each([
    [' .a:b //../c?\\d/', 'ab/cd'],
    ['📁 Ü', '📁 Ü'],
  ])('%j becomes %j', async (path, expectedPath) => {
    const note = await client.createNote({
      category: `${client.category}/${path}`,
    });

    expect(note.category).toBe(`${client.category}/${expectedPath}`);
  });

  test.each(['c'.repeat(300), 'draft.part'])('%j is refused', async name => {
    const {status} = await client.postNote({
      category: `${client.category}/${name}`,
    });

    expect([404, 500]).toContain(status);
  });
});
