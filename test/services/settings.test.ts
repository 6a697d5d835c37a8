import { createMemoryStorage } from '../support/fakeServices';
import { failNothing, failReadsOf, startApp, startFailing } from '../support/libraryHarness';

const ROWS = { settings: '{"version":2,"script":"devanagari","aiEnabled":false}' };

async function loadSettings(text) {
  return (await startApp(createMemoryStorage({ settings: text }))).settings.store.getState();
}

beforeEach(() => jest.useFakeTimers());

test('one invalid setting does not reset the others', async () => {
  expect(await loadSettings('{"script":"devanagari","defaultTempoBpm":9000}')).toMatchObject({
    script: 'devanagari',
    defaultTempoBpm: 120,
  });
});

test('one invalid custom bol does not remove the others', async () => {
  expect((await loadSettings('{"customBols":["ghen",7,"?"]}')).customBols).toEqual(['ghen']);
});

describe('while the settings row is unreadable', () => {
  let app;
  beforeEach(async () => {
    app = await startFailing(ROWS, failReadsOf('settings'));
  });

  test('AI Mode does not come back on', () => {
    expect(app.settings.store.getState().aiEnabled).toBe(false);
  });

  test('a change does not overwrite it', async () => {
    app.settings.update({ tonic: 'D' });
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.getRows()).toEqual(ROWS);
  });

  test('it is read again until storage recovers', async () => {
    await jest.advanceTimersByTimeAsync(5000);
    app.storage.shouldFail = failNothing;
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.settings.store.getState().script).toBe('devanagari');
  });

  test('a change is merged into it once storage recovers', async () => {
    app.settings.update({ tonic: 'D' });
    await jest.advanceTimersByTimeAsync(0);
    app.storage.shouldFail = failNothing;
    await jest.advanceTimersByTimeAsync(2000);
    expect((await app.restart()).settings.store.getState()).toMatchObject({
      script: 'devanagari',
      aiEnabled: false,
      tonic: 'D',
    });
  });
});
