// Stage 3: settles each convention of a text, or turns it into a question.
import isDeepEqual from 'fast-deep-equal';
import { getItemAt, replaceItem } from '../../../utils/arrays';
import type { MusicLine } from '../classify/lines';

/** The id of the reading that follows Aamad's own grammar. */
export const AS_WRITTEN = 'asWritten';

export interface ReadingOption {
  readonly id: string;
  readonly label: string;
  /** A guess or a loss of text, so it is asked about even as the only option. */
  readonly needsConfirmation?: boolean;
}

/** One meaning of a mark, as a rewrite into Aamad's own grammar. */
export interface Reading extends ReadingOption {
  /** Returns null to leave the line out. */
  readonly rewriteLine?: (line: MusicLine) => MusicLine | null;
  /** May return several words separated by spaces, or none. */
  readonly rewriteWord?: (word: string) => string;
  /** Parses wherever the others do, so it is assumed while earlier conventions are tried. */
  readonly isLenient?: boolean;
}

/** A mark that typists use in several ways. */
export interface Convention {
  readonly prompt: string;
  readonly readings: readonly Reading[];
}

export interface Question {
  readonly prompt: string;
  readonly options: readonly ReadingOption[];
  /** Null until it is answered. The preview follows the first option meanwhile. */
  readonly answer: string | null;
}

/** The chosen option's id, by prompt. A prompt quotes the text, so other text is asked about afresh. */
export type Answers = Readonly<Record<string, string>>;

/** A convention that has one meaning, and so is never asked about. */
export function createRewrite(rewrite: Pick<Reading, 'rewriteLine' | 'rewriteWord'>): Convention {
  return { prompt: '', readings: [{ id: AS_WRITTEN, label: '', ...rewrite }] };
}

/** Picks the answered one of `options`, or the first. There is a question only if there is something to choose or confirm. */
export function chooseOption<Option extends ReadingOption>(
  prompt: string,
  options: readonly Option[],
  answers: Answers,
) {
  const answered = options.find(({ id }) => id === answers[prompt]);
  const question: Question = {
    prompt,
    options: options.map(({ id, label }) => ({ id, label })),
    answer: answered?.id ?? null,
  };
  return {
    option: answered ?? getItemAt(options, 0),
    questions: options.length > 1 || options[0]?.needsConfirmation ? [question] : [],
  };
}

/**
 * Chooses a reading for each convention in turn. `readNotes` returns null if the text does not
 * parse. A reading is offered only if it parses and gives other notes than the ones before it.
 */
export function settleConventions(
  conventions: readonly Convention[],
  answers: Answers,
  readNotes: (readings: readonly Reading[]) => object | null,
): { readings: Reading[]; questions: Question[] } {
  let readings = conventions.map(
    (convention) =>
      convention.readings.find(({ isLenient }) => isLenient) ?? getItemAt(convention.readings, 0),
  );
  const questions: Question[] = [];
  conventions.forEach((convention, index) => {
    if (convention.readings.length === 1) return;
    const distinctNotes: object[] = [];
    const options = convention.readings.filter((reading) => {
      const notes = readNotes(replaceItem(readings, index, reading));
      if (!notes || distinctNotes.some((other) => isDeepEqual(other, notes))) return false;
      distinctNotes.push(notes);
      return true;
    });
    if (options.length === 0) return;
    const choice = chooseOption(convention.prompt, options, answers);
    readings = replaceItem(readings, index, choice.option);
    questions.push(...choice.questions);
  });
  return { readings, questions };
}
