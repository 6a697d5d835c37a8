import type { CrashSink } from '../src/services/appServices';

export const noOpCrashSink: CrashSink = { sendReport() {} };
