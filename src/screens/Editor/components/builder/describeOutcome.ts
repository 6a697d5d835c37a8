import {
  describeVariation,
  findCheckedTihai,
  type DrillSheet,
  type Verdict,
  type WrittenTihai,
} from '../../../../music/tihai';

export function describeTihai(built: WrittenTihai): Verdict {
  const tihai = findCheckedTihai(built);
  if (!tihai) return { tone: 'neutral', label: 'The checker finds no tihai in these notes' };
  const { tone, label } = tihai.verdict;
  return {
    tone,
    label: tihai.variation ? `${label}, ${describeVariation(tihai.variation)}` : label,
  };
}

export function describeDrill({ composition, lines }: DrillSheet): Verdict {
  const verdicts = lines.map(({ range }) => describeTihai({ composition, range }));
  const lineIndex = verdicts.findIndex(({ tone }) => tone !== 'pass');
  const exception = verdicts[lineIndex];
  return exception
    ? { ...exception, label: `From matra ${lineIndex + 1}: ${exception.label}` }
    : { tone: 'pass', label: `All ${lines.length} lines land` };
}
