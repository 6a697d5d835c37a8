import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { TapShieldProvider } from '../../src/components/ui/TapShieldProvider';
import { RuntimeContext } from '../../src/contexts/RuntimeContext';
import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../support/fakeServices';
import { GAT_ENDING } from '../support/pieces';

async function renderCrash(settings = {}) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const runtime = createRuntime(createFakeServices({ crashSink: { sendReport: jest.fn() } }));
  runtime.settings.store.setState(settings);
  runtime.library.scheduleSave({ id: 'pending', createdAt: new Date().toISOString() }, GAT_ENDING);
  const Child = jest.fn(() => {
    throw new TypeError('Cannot draw Gat ending');
  });
  render(
    <RuntimeContext value={runtime}>
      <ErrorBoundary runtime={runtime}>
        <Child />
      </ErrorBoundary>
    </RuntimeContext>,
    { wrapper: TapShieldProvider },
  );
  await act(async () => {});
  return { ...runtime.services, Child };
}

test('a crash saves pending edits', async () => {
  expect((await renderCrash()).storage.rows.has('comp:pending')).toBe(true);
});

test('a crash offers a way back', async () => {
  (await renderCrash()).Child.mockImplementation(() => <Text>Library</Text>);
  fireEvent.press(screen.getByText('Back to the library'));
  expect(screen.getByText('Library')).toBeOnTheScreen();
});

test('no report is sent by default', async () => {
  expect((await renderCrash()).crashSink.sendReport).not.toHaveBeenCalled();
});

test('an opted-in report holds no library content', async () => {
  const [[report]] = (await renderCrash({ crashReportsEnabled: true })).crashSink.sendReport.mock
    .calls;
  expect(report).toEqual({
    appVersion: '1.0.0',
    errorName: 'TypeError',
    componentStack: expect.not.stringContaining('Gat ending'),
  });
});
