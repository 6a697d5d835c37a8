import { parseSwaras } from '../../src/music/units';
import { getCleanBpm } from '../../src/services/library/practiceProgress';
import { buildSession, startWith } from '../support/libraryHarness';
import { PALTA } from '../support/pieces';

async function startWithSessions(...overrides) {
  const app = await startWith(PALTA);
  const [id] = app.ids;
  for (const fields of overrides) app.library.saveSession(buildSession(id, fields));
  await app.writeQueue.flush();
  return { ...app, id, getBestBpm: () => app.listSummaries()[0].bestBpm };
}

const changeSpec = (changes) => ({ paltaSpec: { ...PALTA.paltaSpec, ...changes } });

test.each([
  ['three clean loops from 60 to 90', {}, 80],
  ['a last step that is cut short by the target', { endBpm: 85 }, 80],
  ['one clean loop', { endBpm: 70, loops: 1 }, 60],
  ['a false start', { startBpm: 120, endBpm: 120, loops: 0 }, null],
])('the clean tempo of %s', (_, overrides, expected) => {
  expect(getCleanBpm(buildSession('palta', overrides))).toBe(expected);
});

test('sessions are listed oldest first after a restart', async () => {
  const app = await startWithSessions({}, { id: 'earlier', startedAt: '2026-06-01T06:00:00.000Z' });
  expect(await (await app.restart()).library.listSessions(app.id)).toMatchObject([
    { id: 'earlier' },
    { id: 'first' },
  ]);
});

describe('Best', () => {
  test('is the highest clean tempo of any session', async () => {
    const app = await startWithSessions({ id: 'fast', startBpm: 90, endBpm: 120 }, {});
    expect(app.getBestBpm()).toBe(110);
  });

  test('is recomputed when its session is deleted', async () => {
    const app = await startWithSessions({ id: 'fast', startBpm: 90, endBpm: 120 }, {});
    await app.library.deleteSession({ id: 'fast', compositionId: app.id });
    expect(app.getBestBpm()).toBe(80);
  });

  test('is kept after a change of title or tempo', async () => {
    const app = await startWithSessions({});
    await app.saveChanges(app.id, { title: 'Evening riyaz', tempoBpm: 100 });
    expect(app.getBestBpm()).toBe(80);
  });

  test.each([
    ['raag', { raagId: 'yaman' }],
    ['seed', changeSpec({ seed: parseSwaras('SGR') })],
    ['direction', changeSpec({ direction: 'asc' })],
    ['grouping', changeSpec({ grouping: 4 })],
  ])('ends with a change of %s', async (_, changes) => {
    const app = await startWithSessions({});
    await app.saveChanges(app.id, changes);
    expect(app.getBestBpm()).toBeNull();
  });

  test('is kept by another seed that generates the same notes', async () => {
    const app = await startWithSessions({});
    await app.saveChanges(app.id, changeSpec({ seed: parseSwaras('Srg') }));
    expect(app.getBestBpm()).toBe(80);
  });

  test('returns with its pattern', async () => {
    const app = await startWithSessions({});
    await app.saveChanges(app.id, { raagId: 'yaman' });
    await app.saveChanges(app.id, { raagId: PALTA.raagId });
    expect(app.getBestBpm()).toBe(80);
  });
});
