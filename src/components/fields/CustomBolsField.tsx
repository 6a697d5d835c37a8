import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { useSetting } from '../../hooks/useSetting';
import { formatGlyph } from '../../music/notation';
import { addCustomBol } from '../../music/text';
import { createBol } from '../../music/units';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField, VERBATIM_INPUT_PROPS } from '../ui/TextField';

export function CustomBolsField() {
  const [customBols, setCustomBols] = useSetting('customBols');
  const [script] = useSetting('script');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitBol(): void {
    const result = addCustomBol(customBols, text);
    if (!result.ok) return setError(result.reason);
    setCustomBols(result.value);
    changeText('');
  }

  return (
    <>
      <View style={layout.stretchRow}>
        <View style={layout.fill}>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label="New bol"
            placeholder="New bol, such as ghen"
            value={text}
            error={error}
            onChangeText={changeText}
            onSubmitEditing={submitBol}
          />
        </View>
        <Button label="Add" variant="secondary" onPress={submitBol} style={styles.addButton} />
      </View>
      {customBols.length > 0 && (
        <View style={layout.wrapRow}>
          {customBols.map((bol) => (
            <Button
              key={bol}
              variant="outline"
              icon="close"
              label={formatGlyph(createBol(bol), script)}
              aria-label={`Remove ${bol}`}
              onPress={() => setCustomBols(customBols.filter((other) => other !== bol))}
            />
          ))}
        </View>
      )}
      <AppText variant="caption">
        They appear under More on the bol keypad. Removing one changes no saved piece.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', minHeight: 48, minWidth: 64 },
});
