export const LAYAS = ['vilambit', 'madhya', 'drut'] as const;
export type Laya = (typeof LAYAS)[number];

interface LayaTempos {
  readonly minBpm: number;
  readonly maxBpm: number;
  readonly typicalBpm: number;
}

export const LAYA_TEMPOS: Readonly<Record<Laya, LayaTempos>> = {
  vilambit: { minBpm: 30, maxBpm: 80, typicalBpm: 60 },
  madhya: { minBpm: 80, maxBpm: 200, typicalBpm: 120 },
  drut: { minBpm: 200, maxBpm: 400, typicalBpm: 240 },
};

export function isTempoInLaya(tempoBpm: number, laya: Laya): boolean {
  return tempoBpm >= LAYA_TEMPOS[laya].minBpm && tempoBpm <= LAYA_TEMPOS[laya].maxBpm;
}
