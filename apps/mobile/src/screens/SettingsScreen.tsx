import { SPAN_KINDS, switchesFor } from '@daisy-player/book';
import { speedSteps } from '@daisy-player/playback';
import { useTranslation } from 'react-i18next';
import { choiceProps } from '@/components/choice';
import { Group } from '@/components/Group';
import { ReadingSwitchRow } from '@/components/ReadingSwitchRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Words } from '@/components/Words';
import { useLoaded } from '@/hooks/useLoaded';
import { describeSpeed, sameWords, type Worded } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { APP_VERSION } from '@/services/system/launch';
import { loadVoices } from '@/stores/engine';
import { changeSettings, SENTENCE_PAUSES_MS, useSettings, type AppSettings } from '@/stores/settings';
import type { IconName } from '@/utils/theme';

type KeysOf<Value> = { [Key in keyof AppSettings]: AppSettings[Key] extends Value ? Key : never }[keyof AppSettings];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { value: voices } = useLoaded(loadVoices);

  const choiceRow = (
    key: Exclude<KeysOf<number>, 'previousSpeed' | 'contentsLevel'>,
    icon: IconName,
    values: readonly number[],
    describe: (value: number) => Worded,
  ) => (
    <Row
      {...choiceProps({
        label: t(`settings.${key}`),
        values,
        current: settings[key],
        describe,
        onChange: (value) => changeSettings({ [key]: value }),
      })}
      opens
      icon={icon}
      hint={t('common.openChoicesHint')}
      detail={describe(settings[key]).shown}
    />
  );

  const describePause = (ms: number) =>
    sameWords(ms === 0 ? t('common.off') : t('common.seconds', { count: ms / 1000 }));

  const voiceName =
    settings.defaultVoiceId === null
      ? t('settings.voices.systemVoice')
      : voices && (voices.find(({ id }) => id === settings.defaultVoiceId)?.name ?? t('settings.voices.notInstalled'));

  return (
    <Screen>
      <Scroller>
        <Group title={t('settings.speech')}>
          <Row
            opens
            icon="chatbubble"
            label={t('settings.defaultVoice')}
            value={voiceName}
            hint={t('settings.defaultVoiceHint')}
            onPress={() => navigation.navigate('Voices', { scope: 'default' })}
          />
          <Row
            icon="language"
            label={t('settings.autoVoiceByLanguage')}
            hint={t('common.switchHint')}
            checked={settings.autoVoiceByLanguage}
            onPress={() => changeSettings({ autoVoiceByLanguage: !settings.autoVoiceByLanguage })}
          />
          {choiceRow('sentencePauseMs', 'pause', SENTENCE_PAUSES_MS, describePause)}
          {choiceRow('speechRate', 'speedometer', speedSteps('text'), describeSpeed)}
        </Group>
        <Group title={t('settings.audio')}>
          {choiceRow('favouriteSpeed', 'flash', speedSteps('audio'), describeSpeed)}
          {choiceRow('defaultAudioSpeed', 'headset', speedSteps('audio'), describeSpeed)}
        </Group>
        <Group title={t('settings.reading')}>
          {switchesFor(SPAN_KINDS).map((name) => (
            <ReadingSwitchRow key={name} name={name} />
          ))}
        </Group>
        <Group title={t('settings.borrowing')}>
          <Row
            opens
            icon="cloud"
            label={t('settings.services')}
            hint={t('settings.servicesHint')}
            onPress={() => navigation.navigate('Services')}
          />
        </Group>
        <Words size="caption" color="secondaryText" centred>
          {t('settings.about', { version: APP_VERSION })}
        </Words>
      </Scroller>
    </Screen>
  );
}
