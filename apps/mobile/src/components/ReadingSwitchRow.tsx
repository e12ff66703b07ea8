import type { ReadingSwitch } from '@daisy-player/book';
import { useTranslation } from 'react-i18next';
import { changeSettings, useSettings } from '@/stores/settings';
import type { IconName } from '@/utils/theme';
import { Row } from './Row';

const ICONS: Record<ReadingSwitch, IconName> = {
  readPageNumbers: 'document',
  readNotes: 'reader',
  readSidebars: 'albums',
  readProducerNotes: 'create',
  readImages: 'image',
};

/** Turns one kind of item on or off, for every book. */
export function ReadingSwitchRow({ name, autoFocus }: { name: ReadingSwitch; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const on = useSettings((settings) => settings[name]);
  return (
    <Row
      icon={ICONS[name]}
      label={t(`settings.${name}`)}
      hint={t('common.switchHint')}
      checked={on}
      autoFocus={autoFocus}
      onPress={() => changeSettings({ [name]: !on })}
    />
  );
}
