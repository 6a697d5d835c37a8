import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, TRANSITION_MS } from '../../constants/theme';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useSetting } from '../../hooks/useSetting';
import { locateFailure, NOTATION_KINDS, readText, type TextInput } from '../../music/text';
import { insertText } from '../../services/editor/commands/text';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LiveRegion } from '../ui/LiveRegion';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';
import { GrammarKey } from './textEntry/GrammarKey';
import { InsertionPreview } from './textEntry/InsertionPreview';
import { QuestionCard } from './textEntry/QuestionCard';
import { ReadingNotices, SkippedLines } from './textEntry/ReadingNotices';
import { isPaste, useErrorSelection } from './textEntry/useErrorSelection';

const EXAMPLES = { swara: '(.nS gm P -)x3', bol: 'DhaGe TiRaKiTa Dha -' };

interface TextEntrySheetProps extends SheetProps {
  /** Takes only the notes of one layer, for the builder's phrase. */
  readonly isPhrase?: boolean;
}

export function TextEntrySheet({ isPhrase, onClose }: TextEntrySheetProps) {
  const editor = useEditor();
  const allowsBols = useEditorState(({ composition }) => composition.type === 'tihai');
  const [customBols] = useSetting('customBols');
  const { inputRef, selection, selectRange } = useErrorSelection();
  const readInput = (input: TextInput) => ({
    input,
    reading: readText(input, editor.store.getState()),
  });
  const [{ input, reading }, setDraft] = useState(() =>
    readInput({ text: '', customBols, isPhrase }),
  );

  const { text, answers, skippedLines = [] } = input;
  const { insertion, questions } = reading;
  const hasText = text.trim() !== '';
  const failure = hasText && !insertion.ok ? insertion : null;
  const failedLine = failure?.cause?.source.raw;
  const openCount = questions.filter(({ answer }) => answer === null).length;
  const waitingMessage = `Answer ${formatCount(openCount, 'question')} to insert`;

  // The first read compiles the reader's patterns, so it is done before the user pastes.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const example of Object.values(EXAMPLES)) {
        readText({ text: example, customBols }, editor.store.getState());
      }
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [customBols, editor]);

  function changeInput(changes: Partial<TextInput>): void {
    const draft = readInput({ ...input, ...changes });
    setDraft(draft);
    // While the user types, the next key would replace a selected word.
    if (!draft.reading.insertion.ok && isPaste(text, draft.input.text)) {
      selectRange(locateFailure(draft.input.text, draft.reading.insertion));
    }
  }

  const requestClose = useConfirmDiscard('text', hasText, onClose);

  return (
    <Sheet
      title="Type or paste notation"
      onClose={requestClose}
      canSwipeClosed={!hasText}
      isFullHeight
      footer={
        <>
          {openCount > 0 && (
            <LiveRegion message={waitingMessage}>
              <AppText variant="control" color={colors.sam} isCentered>
                {waitingMessage}
              </AppText>
            </LiveRegion>
          )}
          <Button
            label="Insert"
            testID="text-insert"
            isProminent
            disabled={!insertion.ok || openCount > 0}
            onPress={() => editor.dispatch(insertText(input), onClose)}
          />
        </>
      }
    >
      {allowsBols && (
        <SegmentedControl
          label="Read as"
          options={NOTATION_KINDS}
          value={reading.kind}
          onChange={(kind) => changeInput({ kind })}
          testIDPrefix="text"
        />
      )}
      <TextField
        {...VERBATIM_INPUT_PROPS}
        ref={inputRef}
        label="Notation"
        testID="text-input"
        multiline
        minLineCount={8}
        placeholder={EXAMPLES[reading.kind]}
        value={text}
        selection={selection}
        onChangeText={(nextText) => changeInput({ text: nextText })}
        error={failure?.reason}
      />
      {failure && failedLine !== undefined && (
        <View style={layout.stretchRow}>
          <Button
            variant="secondary"
            label="Select it"
            style={layout.fill}
            onPress={() => selectRange(locateFailure(text, failure))}
          />
          {failedLine.trim() !== text.trim() && (
            <Button
              variant="outline"
              label="Skip this line"
              style={layout.fill}
              onPress={() => changeInput({ skippedLines: [...skippedLines, failedLine] })}
            />
          )}
        </View>
      )}
      {questions.map((question) => (
        <QuestionCard
          key={question.prompt}
          question={question}
          onAnswer={(optionId) =>
            changeInput({ answers: { ...answers, [question.prompt]: optionId } })
          }
        />
      ))}
      <ReadingNotices reading={reading} />
      {reading.skipped.length > 0 && <SkippedLines lines={reading.skipped} />}
      {insertion.ok ? (
        <InsertionPreview insertion={insertion.value} />
      ) : (
        <GrammarKey kind={reading.kind} />
      )}
    </Sheet>
  );
}
