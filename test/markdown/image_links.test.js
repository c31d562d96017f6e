import fc from 'fast-check';
import {
  createImageLink,
  normalizeImageLinks,
  resolveImageSource,
  rewriteImageLinks,
} from '../../src/markdown/image_links';

const NOTE = {
  category: 'Home/Shed',
  remoteId: 55,
  notesPath: 'Notes',
  serverUrl: 'https://host.example:8443/cloud',
};

test.each([
  ['', '![](.images/a.png)'],
  ['A/B', '![](../../.images/a.png)'],
])('creates the link for category %j', (category, expected) => {
  expect(createImageLink({fileName: 'a.png', category})).toBe(expected);
});

describe('rewriteImageLinks', () => {
  test.each([
    ['![](photo.png)', '![](../Shed/photo.png)'],
    [
      '![a [b]](../plan.png?fileId=9#x "Title")',
      '![a [b]](../plan.png?fileId=9#x "Title")',
    ],
    [
      '![](t%C3%BCr(1).png?fileId=9#a/b)',
      '![](../Shed/t%C3%BCr(1).png?fileId=9#a/b)',
    ],
    ['![]( <my photo.png> )', '![]( <../Shed/my photo.png> )'],
    ['![](../Garden/a.png)', '![](a.png)'],
    ['![](.images/a.png)', '![](../../.images/a.png)'],
    ['[![](a.png)](b.png)', '[![](../Shed/a.png)](b.png)'],
    ['> - a\r\n>   ![](a.png)  \r\n', '> - a\r\n>   ![](../Shed/a.png)  \r\n'],
    ['| ![](a.png) |\n|-|', '| ![](../Shed/a.png) |\n|-|'],
    [
      '![A][x] ![X]\n\n[x]: a.png\n[y]: b.png',
      '![A][x] ![X]\n\n[x]: ../Shed/a.png\n[y]: b.png',
    ],
  ])('moves %j to a sibling category', (content, expected) => {
    expect(rewriteImageLinks(content, 'Home/Shed', 'Home/Garden')).toBe(
      expected,
    );
  });

  test.each([
    '![](.attachments.55/a.png)',
    '![](text://image?imageFileName=a.png)',
    '![](https://example.com/a.png)',
    '![](/Photos/a.png)',
    '![]()',
    '[link](a.png) \\![escaped](a.png)',
    '`![](a.png)`',
    '```\n![](a.png)\n```',
    '    ![](a.png)',
    '---\ncover: ![](a.png)\n---\n',
  ])('leaves %j unchanged', content => {
    expect(rewriteImageLinks(content, 'A', 'B/C')).toBe(content);
  });

  test('encodes the old category', () => {
    expect(rewriteImageLinks('![](a.png)', '50% (#1)', '')).toBe(
      '![](50%25%20%28%231%29/a.png)',
    );
  });

  test('keeps a target outside the notes directory', () => {
    expect(rewriteImageLinks('![](../Photos/a.png)', '', 'A')).toBe(
      '![](../../Photos/a.png)',
    );
  });

  test('changes nothing when the category stays the same', () => {
    expect(rewriteImageLinks('![](./a.png)', 'A', 'A')).toBe('![](./a.png)');
  });

  test.each([
    ['', 'A/B'],
    ['A/B', 'C/B'],
    ['C/B', ''],
  ])(
    'keeps an inserted link exact from %j to %j',
    (oldCategory, newCategory) => {
      const content = createImageLink({
        fileName: 'a.png',
        category: oldCategory,
      });

      expect(rewriteImageLinks(content, oldCategory, newCategory)).toBe(
        createImageLink({fileName: 'a.png', category: newCategory}),
      );
    },
  );
});

describe('normalizeImageLinks', () => {
  test('is the same before and after any move', () => {
    const content = '![](./a.png) ![](../Tür/b.png) ![](.images/c.png)';
    const categories = fc
      .array(fc.constantFrom('A', 'Tür', 'a (1)', '%41'), {maxLength: 3})
      .map(segments => segments.join('/'));
    const property = fc.property(categories, categories, (source, target) => {
      const movedContent = rewriteImageLinks(content, source, target);

      expect(normalizeImageLinks(movedContent, target)).toBe(
        normalizeImageLinks(content, source),
      );
    });

    fc.assert(property, {seed: 1});
  });

  test('differs when a link names another file', () => {
    expect(normalizeImageLinks('![](a.png)', 'A')).not.toBe(
      normalizeImageLinks('![](../a.png)', 'A'),
    );
  });
});

describe('resolveImageSource', () => {
  test.each([
    [
      '.attachments.55/t%C3%BCr%20%281%29.png',
      'Notes/Home/Shed/.attachments.55/tür (1).png',
    ],
    ['../plan.png?fileId=9#x', 'Notes/Home/plan.png'],
    ['a%2520b.png', 'Notes/Home/Shed/a%20b.png'],
    ['100%.png', 'Notes/Home/Shed/100%.png'],
    [
      'text://image?imageFileName=a%20b.png',
      'Notes/Home/Shed/.attachments.55/a b.png',
    ],
    ['.images/a.png', 'Notes/.images/a.png'],
    ['../../../../.images/a.png', 'Notes/.images/a.png'],
    ['../../../Photos/a.png', 'Photos/a.png'],
    ['/Photos/a.png', 'Photos/a.png'],
  ])('resolves %s to the file %s', (source, remotePath) => {
    expect(resolveImageSource({...NOTE, source})).toEqual({
      type: 'file',
      remotePath,
    });
  });

  test('resolves a file when notesPath is empty', () => {
    const image = resolveImageSource({...NOTE, notesPath: '', source: 'a.png'});

    expect(image.remotePath).toBe('Home/Shed/a.png');
  });

  test.each([
    ['https://HOST.example:8443/cloud/core/preview?fileId=9', 'server'],
    ['https://host.example:8443/cloud-other/a.png', 'external'],
    ['https://host.example:8443/cloud/../a.png', 'external'],
    ['https://host.example:8443/cloud/..%2Fa.png', 'external'],
    ['https://host.example/cloud/a.png', 'external'],
    ['http://host.example:8443/cloud/a.png', 'external'],
    ['https://host.example:8443@other.example/cloud/a.png', 'external'],
    ['//other.example/a.png', 'external'],
    ['data:image/png;base64,AAAA', 'data'],
    ['../../../../a.png', 'unsupported'],
    ['%2E%2E/%2E%2E/%2E%2E/..%2Fa.png', 'unsupported'],
    ['file:///a.png', 'unsupported'],
    ['https://', 'unsupported'],
    ['', 'unsupported'],
  ])('classifies %j as %s', (source, expected) => {
    expect(resolveImageSource({...NOTE, source}).type).toBe(expected);
  });
});
