/** The pitches offered for Sa, from G3 to F♯4. */
export const TONICS = ['G', 'G♯', 'A', 'A♯', 'B', 'C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯'] as const;
export type Tonic = (typeof TONICS)[number];

const A3_HZ = 220;

/** Equal temperament, as on a harmonium. */
export function transposeFrequency(frequencyHz: number, semitones: number): number {
  return frequencyHz * 2 ** (semitones / 12);
}

export function getTonicFrequency(tonic: Tonic): number {
  return transposeFrequency(A3_HZ, TONICS.indexOf(tonic) - TONICS.indexOf('A'));
}
