// Rewrites a repeat's count in words, such as "thrice", "3 times" or "तीन बार", as "x3".

const COUNTS_BY_WORD = new Map(
  Object.entries({
    2: ['twice', 'two', 'do', 'दो'],
    3: ['thrice', 'three', 'teen', 'तीन'],
    4: ['four', 'char', 'chaar', 'चार'],
  }).flatMap(([count, words]) => words.map((word) => [word, count])),
);

const NUMBER_SOURCE = ['[\\d०-९]{1,4}', ...COUNTS_BY_WORD.keys()].join('|');

// Groups: an adverb, or else the number before "times".
const COUNT_IN_WORDS = new RegExp(
  `(?<![a-z\\d०-९])(?:repeat )?(?:(twice|thrice)|(${NUMBER_SOURCE}) ?(?:times|baar|बार))(?![a-z\\u0900-\\u0963])`,
  'gi',
);

export function normalizeRepeatCounts(line: string): string {
  return line.replace(COUNT_IN_WORDS, (_, adverb: string | undefined, number: string) => {
    const count = adverb ?? number;
    return `x${COUNTS_BY_WORD.get(count.toLowerCase()) ?? count}`;
  });
}
