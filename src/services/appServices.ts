// The platform interfaces that an entry point passes to the app.
import type { SuggestionRequest } from '../music/suggestion';
import type { AudioOutput } from './playback/audioOutput';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type HapticEffect = 'light' | 'medium' | 'success';

/** Calls `listener` with the current value, then on each change. */
export type BooleanObserver = (listener: (value: boolean) => void) => Unsubscribe;

export interface IncomingFile {
  readonly byteLength: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  shareText(
    fileName: string,
    mimeType: 'text/plain' | 'application/json',
    text: string,
  ): Promise<void>;
  /** Shares `text` as a chat message, or as the text file `fileName` when it is too long for one. */
  shareMessage(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports files that other apps open with this one. `openFile` may throw. */
  observeOpenedFiles(listener: (openFile: () => IncomingFile) => void): Unsubscribe;
  readAssetAsBase64(assetModule: number): Promise<string>;
}

export interface SuggestionService {
  /** Resolves to unvalidated candidates. Rejects on a refusal, a malformed response or an abort. */
  fetchCandidates(request: SuggestionRequest, signal: AbortSignal): Promise<readonly unknown[]>;
}

/** Has no error message, because a message could quote library content. */
interface CrashReport {
  readonly appVersion: string;
  readonly errorName: string;
  readonly componentStack: string;
}

export interface CrashSink {
  sendReport(report: CrashReport): void;
}

export interface AppServices {
  readonly appVersion: string;
  readonly storage: KeyValueStore;
  readonly createId: () => string;
  readonly playHaptic: (effect: HapticEffect) => void;
  /** Keeps the screen on until the returned function is called. */
  readonly acquireWakeLock: () => Unsubscribe;
  readonly observeOnline: BooleanObserver;
  readonly observeMuted: BooleanObserver;
  readonly audio: AudioOutput;
  readonly files: FileExchange;
  readonly suggestions: SuggestionService;
  readonly crashSink?: CrashSink;
}
