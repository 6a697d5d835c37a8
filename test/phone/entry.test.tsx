import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

jest.useFakeTimers();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const PhoneApp = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();

async function pressIds(...testIds) {
  for (const testId of testIds) fireEvent.press(await screen.findByTestId(testId));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  render(<PhoneApp />);
  await pressIds(
    'mode-expert',
    'create',
    'cell-0-9',
    ...[...'GRSGRSGRS'].map((swara) => `key-${swara}`),
  );
  await act(() => jest.advanceTimersByTimeAsync(2000));
});

test('a keyed tihai is checked', async () => {
  await pressIds('checker-open');
  expect(await screen.findByTestId('checker-verdict')).toHaveTextContent('Pass');
});

test('a keyed tihai is saved', async () => {
  const recordKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('comp:'));
  expect(JSON.parse(await AsyncStorage.getItem(recordKey)).sections[0].layers[0].join('')).toBe(
    'GRSGRSGRS',
  );
});

test('playing with the volume at zero shows "Sound is off"', async () => {
  VolumeManager.getVolume.mockResolvedValueOnce({ volume: 0 });
  await pressIds('play');
  expect(await screen.findByText('Sound is off')).toBeOnTheScreen();
});
