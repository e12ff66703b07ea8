import { voicesForBook, type Voice } from '@daisy-player/playback';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { returnFromList } from '@/actions/navigation';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Pending } from '@/components/Pending';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { useLoaded } from '@/hooks/useLoaded';
import { listOf } from '@/i18n/quantities';
import type { ScreenProps } from '@/navigation/routes';
import { announce } from '@/stores/announcer';
import { loadVoices } from '@/stores/engine';
import { changeBookSettings, selectBookSettings, usePlayer } from '@/stores/player';
import { changeSettings, useSettings } from '@/stores/settings';

export function VoicesScreen({ navigation, route }: ScreenProps<'Voices'>) {
  const { t, i18n } = useTranslation();
  const forBook = route.params.scope === 'book';
  const bookVoiceId = usePlayer((live) => selectBookSettings(live).voiceId);
  const chosenId = useSettings((settings) => (forBook ? bookVoiceId : settings.defaultVoiceId));
  const language = usePlayer(({ now }) => (forBook ? now?.book.language : null)) ?? i18n.language;
  const { value: installed, failure, reload } = useLoaded(loadVoices);

  const voices = useMemo(() => installed && voicesForBook(installed, language), [installed, language]);
  const chosen = voices?.find(({ id }) => id === chosenId);

  function renderVoice(voice: Voice | null) {
    const name = voice?.name ?? t(forBook ? 'settings.voices.useDefault' : 'settings.voices.systemVoice');
    const id = voice?.id ?? null;
    function choose() {
      if (forBook) changeBookSettings({ voiceId: id });
      else changeSettings({ defaultVoiceId: id });
      announce(t('settings.voices.chosen', { name }));
    }
    return (
      <Row
        label={name}
        value={voice ? listOf([voice.language, voice.needsNetwork && t('settings.voices.network')]) : undefined}
        hint={t('settings.voices.rowHint')}
        selected={id === (chosen?.id ?? null)}
        onPress={() => returnFromList(navigation, choose)}
      />
    );
  }

  const noVoices = voices ? (
    <EmptyState icon="chatbubble-outline" title={t('settings.voices.none')} advice={t('settings.voices.noneAdvice')} />
  ) : (
    <Pending failure={failure} onRetry={reload} />
  );

  return (
    <Screen loading={!voices && !failure}>
      <List
        data={voices?.filter((voice) => voice !== chosen)}
        renderItem={({ item }) => renderVoice(item)}
        keyExtractor={(voice) => voice.id}
        // The chosen voice is lifted out of a list that can hold thousands.
        ListHeaderComponent={
          <Group>
            {renderVoice(null)}
            {chosen && renderVoice(chosen)}
          </Group>
        }
        ListFooterComponent={voices?.length ? undefined : noVoices}
      />
    </Screen>
  );
}
