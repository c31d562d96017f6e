export const SAMPLE_NOTES = [
  {
    category: 'Home',
    favorite: true,
    ageHours: 1,
    content: `# Groceries
- [x] Oat milk
- [ ] Lemons
- [ ] Rye flour
- [x] Coffee beans
- [ ] Chickpeas
- [ ] Parsley
- [ ] Washing-up liquid`,
  },
  {
    category: 'Travel',
    favorite: true,
    ageHours: 75,
    content: `# Lisbon in March

Four days, **no car**, one day for Sintra. Food ideas are in [[Places to eat]].

![Hills at sunset](../.images/20270105-171204-k3x9.png)

## Before we go

- [x] Book the night train
- [ ] Renew passport
- [ ] Download offline maps

---

> Take tram 28 before nine, or walk.`,
  },
  {
    category: 'Work/Projects',
    ageHours: 2,
    content: `# Release plan

Freeze on the 18th, ship a week later.

| Step | Date |
| --- | --- |
| Freeze | 18 Jan |
| Beta | 20 Jan |
| Release | 25 Jan |

## Tagging

Run this on \`main\` only:

\`\`\`sh
git tag -s v2.4.0
git push --tags
\`\`\``,
  },
  {
    category: 'Home/Network',
    ageHours: 28,
    content: `# Router and NAS

The admin page is at 192.168.1.1.

- Backups run on Sunday at 03:00
- The spare disk is in the hall cupboard`,
  },
  {
    category: 'Recipes',
    ageHours: 122,
    content: `# Rye sourdough

Feed the starter the night before.

1. Mix and rest for an hour
   - 400 g rye flour
   - 100 g strong white flour
   - 380 g water
2. Add the starter and ~~12 g~~ **10 g** salt
3. Prove until the top *just* cracks
4. Bake for 55 minutes at 230 °C

### Next time

Wait a whole day before slicing. See https://example.org/rye for why.`,
  },
  {
    category: 'Reading',
    ageHours: 266,
    content:
      '# Books for winter\n\nStart with the short ones.\n\n- The Summer Book\n- A Month in the Country\n- Middlemarch',
  },
  {
    category: '',
    ageHours: 310,
    content:
      '# Bike service\n\nNew chain at 4,200 km\nRear brake pads are half worn.',
  },
  {
    category: 'Work/Meetings',
    ageHours: 330,
    content:
      '# Monday stand-up\n\nShort week. We agreed to move the capacity planning to Thursday.\n\n- [ ] Send the agenda',
  },
  {
    category: 'Travel',
    ageHours: 350,
    content:
      '# Places to eat\n\nThe market hall for lunch, grilled sardines in Alfama.\n\nBack to [the trip](Lisbon%20in%20March.md).',
  },
  {
    category: 'Work',
    ageHours: 650,
    content:
      '# Salary plan\n\nAsk about the training budget at the spring review.',
  },
  {
    category: 'Work',
    readonly: true,
    ageHours: 700,
    content:
      '# Office handbook\n\nShared with everyone on the second floor.\n\n- [x] Collect your key card\n- [ ] Read the fire notice',
  },
  {
    category: 'Home/Garden',
    ageHours: 760,
    content:
      '# Seeds to order\n\n- [ ] Basil\n- [ ] Runner beans\n- [x] Sweet peas',
  },
  {
    category: 'Home/Garden',
    title: 'Turning the heap',
    ageHours: 800,
    content:
      '---\nseason: autumn\n---\n# Turning the heap\n\nEvery three weeks, and water it when it is dry.',
  },
  {
    category: 'Home',
    ageHours: 900,
    content:
      '# Paint colours\n\n| Room | Colour | Finish | Litres | Bought |\n| --- | --- | --- | --: | --- |\n| Hall | Warm white | Matt | 5 | October |\n| Kitchen | Sage | Eggshell | 2.5 | Not yet |',
  },
  {
    category: 'Recipes',
    ageHours: 960,
    content:
      '# Lentil soup\n\nRed lentils, two carrots, cumin and a whole lemon.',
  },
  {
    category: 'Recipes',
    ageHours: 1000,
    content:
      '# Grießbrei\n\nEinen halben Liter Milch aufkochen, süßen und den Grieß einrühren.',
  },
  {
    category: 'Travel',
    ageHours: 1100,
    content: '# 京都の旅\n\n朝早く哲学の道を歩く。\n\n- [ ] 切符を買う',
  },
  {
    category: 'Travel',
    ageHours: 1200,
    content:
      '# Καλοκαίρι στη Νάξο\n\nΤο πλοίο φεύγει στις επτά από τον Πειραιά.',
  },
  {
    category: 'Reading',
    ageHours: 1300,
    content: '# Новые слова\n\nЁлка, сугроб, метель, оттепель.',
  },
  {
    category: 'Recipes',
    ageHours: 1400,
    content:
      '# شاي بالنعناع\n\nاغلِ الماء ثم أضف **الشاي الأخضر** والنعناع.\n\n- [x] نعناع طازج\n- [ ] سكر',
  },
  {
    category: 'Work/Meetings',
    ageHours: 1500,
    content:
      '# Retrospective\n\nKeep the short demos. Stop booking meetings over lunch.',
  },
  {
    category: 'Work/Projects',
    ageHours: 1600,
    content:
      '# Search rewrite\n\nMeasure first. The index may not be the slow part.',
  },
  {
    category: '',
    ageHours: 1800,
    content:
      '# Gift ideas\n\nA pruning saw, a puzzle, tickets for the planetarium.',
  },
  {
    category: '',
    ageHours: 2000,
    content:
      '# Stretches\n\nCalves, hamstrings and hips, thirty seconds each side.',
  },
  {
    category: 'Reading',
    ageHours: 2400,
    content:
      '# On handmade paper\n\nThe deckle is the frame that gives a sheet its rough edge.',
  },
];
