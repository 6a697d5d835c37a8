/** Shown in Settings. docs/privacy.md, which the stores link to, has the same paragraphs. */
export const PRIVACY_PARAGRAPHS = [
  'Aamad has no accounts, advertising or analytics, and never uses the microphone.',
  'Your compositions, practice history and settings stay on this device. They are left out of cloud backups and are erased with the app, so back up what you want to keep. Your music leaves the device only when you share it.',
  'In AI Mode, Suggest sends the raag, taal, type, laya and your hint to our server, and nothing from your library. The server stores none of it. It holds your network address in memory for about two minutes, to limit requests.',
] as const;
