// What a line of text can be, once it is classified.
import type { Aim, Composition } from '../../model';
import type { SourceLine } from '../clean/cleanLines';
import type { NotationKind } from '../words/cellText';
import type { Token, WordToken } from './tokens';

/** What the headings of a text say about its piece. */
export type TextDetails = Partial<
  Pick<
    Composition,
    | 'title'
    | 'notes'
    | 'type'
    | 'raagId'
    | 'taalId'
    | 'laya'
    | 'tempoBpm'
    | 'baseOctave'
    | 'startMatra'
    | 'landingMatra'
  >
>;

export interface StartPosition {
  readonly matra: number | 'khali';
  /** 1-based. */
  readonly avartan: number;
}

export interface SectionHeading {
  /** Empty for a section that continues the part before it. */
  readonly name: string;
  readonly taalId?: string;
  readonly start?: StartPosition;
  /** Null follows the composition's landing. */
  readonly aim?: Aim | null;
  readonly avartans?: number;
}

export interface MusicLine {
  readonly type: 'music';
  readonly source: SourceLine;
  readonly tokens: readonly Token[];
  /** The cells of a table are matras, so its bars say nothing about vibhags. */
  readonly isTable?: boolean;
  /** A line of Aamad's own export, which has one reading. */
  readonly isExact?: boolean;
  /** What the line may be instead of notes. */
  readonly alternative?: 'words' | 'numbers';
  /** For a line that mixes notes with a remark, the tokens of its notes. */
  readonly noteTokens?: readonly Token[];
}

/** A row of taal markers or matra numbers. */
export interface GuideLine {
  readonly type: 'guide';
  readonly source: SourceLine;
  readonly labels: readonly WordToken[];
  readonly labelKind: 'marker' | 'number';
  readonly isTable?: boolean;
}

export type TextLine =
  | MusicLine
  | GuideLine
  | ({ readonly source: SourceLine } & (
      | { readonly type: 'details'; readonly details: TextDetails; readonly warning?: string }
      | { readonly type: 'kind'; readonly kind: NotationKind }
      | { readonly type: 'section'; readonly heading: SectionHeading; readonly canBeBlank: boolean }
      | { readonly type: 'layer'; readonly layerIndex: number; readonly start?: StartPosition }
      // A sentence that ends in a colon: a title above the notes, and a part's heading among them.
      | { readonly type: 'caption'; readonly heading: SectionHeading }
      | { readonly type: 'savedReading' }
      | { readonly type: 'skipped' }
      | { readonly type: 'invalid'; readonly reason: string }
    ));

export function listMusicLines(lines: readonly TextLine[]): MusicLine[] {
  return lines.filter((line) => line.type === 'music');
}
