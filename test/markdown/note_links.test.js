import {getLinkAction, resolveNoteLink} from '../../src/markdown/note_links';
import {parseInline} from '../../src/markdown/parser';

const SUMMARIES = [
  {localId: 'places', title: 'Places to eat', category: 'Travel'},
  {localId: 'homePlan', title: 'Plan', category: 'Home'},
  {localId: 'workPlan', title: 'Plan', category: 'Work'},
  {localId: 'release', title: 'Release', category: 'Work/Projects'},
  {localId: 'protocol', title: 'TCPIP', category: ''},
  {localId: 'language', title: 'C#7', category: ''},
];

function getAction(source) {
  const link = parseInline(source).find(({type}) => type === 'link_open');
  return getLinkAction(Object.fromEntries(link.attrs));
}

function resolveFromWork(source) {
  const link = getAction(source).noteLink;
  return resolveNoteLink({link, summaries: SUMMARIES, category: 'Work'});
}

test.each([
  ['[[Places to eat]]', 'places'],
  ['[[ places TO eat | food ]]', 'places'],
  ['[[Places to eat#Lisbon]]', 'places'],
  ['[[Plan]]', 'workPlan'],
  ['[[Home/Plan]]', 'homePlan'],
  ['[[Projects/Release]]', 'release'],
  ['[[TCP/IP]]', 'protocol'],
  ['[[C#7]]', 'language'],
  ['[a](../Travel/Places%20to%20eat.md)', 'places'],
  ['[a](<../Travel/Places to eat.txt#lisbon>)', 'places'],
  ['[a](./Plan.md?fileId=9)', 'workPlan'],
  ['[a](Projects/Release)', 'release'],
])('resolves %s to the note %s', (source, localId) => {
  expect(resolveFromWork(source)).toEqual({localId});
});

test.each([
  ['[[Issue #12: why?]]', 'Issue #12 why', 'Work'],
  ['[[Travel/Packing]]', 'Packing', 'Travel'],
  ['[a](../Plan.md)', 'Plan', ''],
])('offers to create the missing target of %s', (source, title, category) => {
  expect(resolveFromWork(source)).toEqual({title, category});
});

test.each(['[a](../../Readme.md)', '[[???]]'])(
  'resolves %s to no note',
  source => {
    expect(resolveFromWork(source)).toBeNull();
  },
);

test.each([
  ['[a](HTTPS://example.com/A)', 'https://example.com/A'],
  ['[[1]](https://example.com)', 'https://example.com'],
  ['www.example.com', 'http://www.example.com'],
  ['me@example.com', 'mailto:me@example.com'],
  ['[a](tel:+441234)', 'tel:+441234'],
])('opens %s as a URL', (source, url) => {
  expect(getAction(source)).toEqual({url});
});

test.each([
  '[a](intent://scan)',
  '[a](ftp://example.com/a.md)',
  '[a](report.pdf)',
  '[a](#heading)',
  '[a]()',
])('opens nothing for %s', source => {
  expect(getAction(source)).toBeNull();
});
