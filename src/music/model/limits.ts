export const MIN_TEMPO_BPM = 30;
export const MAX_TEMPO_BPM = 400;
export const MAX_MATRA_COUNT = 2048;
export const MAX_AVARTAN_COUNT = 32;
export const MAX_LAYER_COUNT = 4;

// These lengths keep the largest legal composition within one 900 KB storage row.
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SECTION_NAME_LENGTH = 30;
export const MAX_SEED_LENGTH = 16;
