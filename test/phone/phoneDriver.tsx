// Drives the app that index.ts registers, on Jest's fake timers.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter } from 'react-native';
import type { Composition } from '../../src/music/model';
import { writeCompositionFile } from '../../src/services/storage/compositionFile';
import { FORMAT_VERSION } from '../../src/services/storage/compositionFormat';
import { decodeVersionedComposition } from '../../src/services/storage/migrations';
import { formatLayer, unwrapResult } from '../support/compositions';
import { resetAudioDevice } from './standIns/expoAudio';
import { picker } from './standIns/expoDocumentPicker';
import { disk } from './standIns/expoFileSystem';

const KEY_NAMES = { '-': 'sustain', ',': 'rest' };

export const SERVER_URL = 'https://suggest.test';
process.env.EXPO_PUBLIC_SUGGEST_URL = SERVER_URL;

AppState.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener(`appState:${eventName}`, listener),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const PhoneApp = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp() {
  render(<PhoneApp />);
  await advanceTime(0);
}

/** Starts a new process: nothing that the previous one scheduled will run. */
async function launchWithRows(rows: [string, string][]) {
  await advanceTime(0);
  jest.clearAllTimers();
  resetAudioDevice();
  disk.isFull = false;
  await AsyncStorage.clear();
  for (const [key, value] of rows) await AsyncStorage.setItem(key, value);
  await launchApp();
}

export function installApp() {
  return launchWithRows([]);
}

/** Ends the process without warning, so that whatever unmounting would write is lost. */
export async function restartApp() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await launchWithRows(rows);
}

export async function changeAppState(state: string) {
  await act(async () => DeviceEventEmitter.emit('appState:change', state));
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}

export async function pressIds(...testIds: string[]) {
  for (const testId of testIds) await pressElement(await screen.findByTestId(testId));
}

export async function pressText(text: string | RegExp) {
  await pressElement(await screen.findByText(text));
}

export async function pressLabel(label: string | RegExp) {
  await pressElement(await screen.findByLabelText(label));
}

/** `keys` is space-separated: swaras, "-", "," and "/2" for a division. */
export function pressKeys(keys: string) {
  return pressIds(
    ...keys
      .split(' ')
      .map((key) =>
        key.startsWith('/') ? `division-${key.slice(1)}` : `key-${KEY_NAMES[key] ?? key}`,
      ),
  );
}

export function typeText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

export async function pickFromCatalog(catalog: 'raag' | 'taal', id: string) {
  await pressIds(`${catalog}-picker`);
  typeText('picker-search', id);
  await pressIds(`${catalog}-${id}`);
}

export async function importFile(content: string) {
  picker.content = content;
  await pressIds('import');
}

export async function openComposition(composition: Composition) {
  await importFile(writeCompositionFile(composition));
  await pressIds('library-item');
}

export async function readStoredRows(keyPrefix: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
}

export async function readStoredCompositions() {
  const rows = await readStoredRows('comp:');
  return rows.map((row) => unwrapResult(decodeVersionedComposition(row, FORMAT_VERSION)));
}

/** The first layer of each stored piece as text, with the matra on which it begins. */
export async function readStoredNotes() {
  return (await readStoredCompositions()).map((composition) => {
    const words = formatLayer(composition).split(' ');
    const firstIndex = words.findIndex((word) => word !== '~');
    return { firstMatra: firstIndex + 1, text: words.slice(firstIndex).join(' ') };
  });
}
