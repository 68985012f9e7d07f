import { hasOfflineTranscription } from '@kerbline/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePermission } from '../../hooks/usePermission';
import { useAppServices } from '../../hooks/useServices';
import { requestVoicePermissions } from '../../services/transcription/voicePermissions';
import { VOICE_LANGUAGES } from '../../store/settingsStore';
import {
  ChoiceRow,
  Row,
  RowGroup,
  showToast,
  SwitchRow,
  Typography,
} from '../common';

/** A press while driving shows no permission dialog, so the microphone is allowed here beforehand. */
function MicrophoneRow(): ReactElement | null {
  const { t } = useTranslation('handsFree');
  const { permissions } = useAppServices().platform;
  const { status } = usePermission('microphone');
  const [isJustGranted, setIsJustGranted] = useState(false);

  async function allowMicrophone(): Promise<void> {
    const permissionStatus = await requestVoicePermissions(permissions);
    setIsJustGranted(permissionStatus === 'granted');
    if (permissionStatus === 'blocked') {
      await permissions.openSettings();
    }
  }

  if (status === null || status === 'granted' || isJustGranted) {
    return null;
  }
  return (
    <Row
      icon="microphone-slash"
      label={t('settings.microphone')}
      description={t('settings.microphoneHint')}
      onPress={allowMicrophone}
    />
  );
}

export function HandsFreeGroup(): ReactElement {
  const { t } = useTranslation('handsFree');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { settings } = useAppServices();
  const { btButtonId, transcriptionOn, voiceLang } = useStore(settings);
  const pairingText = btButtonId
    ? t('settings.paired')
    : t('settings.notPaired');

  function forgetButton(): void {
    settings.setState({ btButtonId: null });
    showToast('success', t('settings.forgotten'));
  }

  return (
    <RowGroup title={t('settings.title')}>
      <Row
        icon="circle-dot"
        label={t('settings.button')}
        description={pairingText}
        accessibilityLabel={[
          t('settings.button'),
          pairingText,
          t('settings.pairNew'),
        ].join(', ')}
        accessory={
          <Typography
            variant="label"
            color="accent"
            maxFontSizeMultiplier={1.2}
          >
            {t('settings.pairNew')}
          </Typography>
        }
        onPress={() => navigation.navigate('PairButton')}
      />
      {btButtonId !== null && (
        <Row
          icon="link-slash"
          label={t('settings.forget')}
          accessory={null}
          onPress={forgetButton}
        />
      )}
      <SwitchRow
        icon="microphone"
        label={t('settings.transcription')}
        isOn={transcriptionOn}
        onChange={isOn => settings.setState({ transcriptionOn: isOn })}
      />
      {/* Pairing requests the permission too, so the row checks again on each return to this screen. */}
      {transcriptionOn && isFocused && <MicrophoneRow />}
      <ChoiceRow
        icon="language"
        label={t('settings.voiceLanguage')}
        subtitle={t('settings.voiceLanguageHint')}
        options={VOICE_LANGUAGES.map(value => ({
          value,
          label: t(`voiceLanguages.${value}`),
          description: hasOfflineTranscription(value)
            ? undefined
            : t('settings.noOfflineTranscription'),
        }))}
        value={voiceLang}
        onChange={value => settings.setState({ voiceLang: value })}
      />
    </RowGroup>
  );
}
