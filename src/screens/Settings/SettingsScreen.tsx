import { useState } from 'react';
import { useStore } from 'zustand';
import { CustomBolsField } from '../../components/fields/CustomBolsField';
import { LayaTempoFields } from '../../components/fields/LayaTempoFields';
import { TaalField } from '../../components/fields/PickerFields';
import { PickerSheet } from '../../components/fields/PickerSheet';
import {
  AccompanimentChips,
  ScriptControl,
  TonicStepper,
} from '../../components/fields/SettingControls';
import { AppText } from '../../components/ui/AppText';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Toggle } from '../../components/ui/Toggle';
import { layout } from '../../constants/layout';
import { PRIVACY_PARAGRAPHS } from '../../constants/privacy';
import { useRuntime } from '../../contexts/RuntimeContext';
import { BackupControls } from './components/BackupControls';
import { ScriptSample } from './components/ScriptSample';
import { SettingsGroup } from './components/SettingsGroup';

export function SettingsScreen() {
  const { settings, services } = useRuntime();
  const values = useStore(settings.store);
  const [isPickingTaal, setIsPickingTaal] = useState(false);

  const renderSwitchRow = (
    key: 'aiEnabled' | 'crashReportsEnabled',
    title: string,
    detail: string,
  ) => (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Toggle
          label={title}
          value={values[key]}
          onChange={(value) => settings.update({ [key]: value })}
        />
      }
    />
  );

  const taalPicker = isPickingTaal && (
    <PickerSheet
      field="taalId"
      selectedId={values.defaultTaalId}
      onSelect={(defaultTaalId) => settings.update({ defaultTaalId })}
      onClose={() => setIsPickingTaal(false)}
    />
  );

  return (
    <Screen overlay={taalPicker}>
      <Header title="Settings" />
      <FormScrollView contentContainerStyle={layout.form}>
        <SettingsGroup icon="language-outline" title="Notation script">
          <ScriptControl />
          <ScriptSample />
        </SettingsGroup>
        <SettingsGroup icon="archive-outline" title="Backup">
          <BackupControls />
        </SettingsGroup>
        <SettingsGroup icon="add-circle-outline" title="New compositions">
          <TaalField taalId={values.defaultTaalId} onPress={() => setIsPickingTaal(true)} />
          <LayaTempoFields
            laya={values.defaultLaya}
            tempoBpm={values.defaultTempoBpm}
            onChange={({ laya, tempoBpm }) =>
              settings.update({ defaultLaya: laya, defaultTempoBpm: tempoBpm })
            }
          />
        </SettingsGroup>
        <SettingsGroup icon="volume-medium-outline" title="Sound">
          <TonicStepper />
          <AccompanimentChips />
        </SettingsGroup>
        <SettingsGroup icon="keypad-outline" title="Custom bols">
          <CustomBolsField />
        </SettingsGroup>
        <SettingsGroup icon="lock-closed-outline" title="Privacy">
          {renderSwitchRow(
            'aiEnabled',
            'AI Mode',
            'Sends only the raag, taal, type, laya and your hint, when you tap Suggest.',
          )}
          {services.crashSink &&
            renderSwitchRow(
              'crashReportsEnabled',
              'Crash reports',
              'Sends where the app failed, never your music.',
            )}
          {PRIVACY_PARAGRAPHS.map((paragraph) => (
            <AppText key={paragraph} variant="detail">
              {paragraph}
            </AppText>
          ))}
        </SettingsGroup>
        <AppText variant="caption" isCentered>
          Aamad {services.appVersion}
        </AppText>
      </FormScrollView>
    </Screen>
  );
}
