import { useTranslation } from 'react-i18next';
import { togglePlaying } from '@/actions/player';
import { usePlayer } from '@/stores/player';
import type { SpokenAction } from '@/utils/spoken';
import { IconButton } from './IconButton';

interface Props {
  diameter: number;
  autoFocus?: boolean;
  actions?: SpokenAction[];
  /** What holding the button does. */
  onSleepTimer?(): void;
}

export function PlayButton({ onSleepTimer, ...button }: Props) {
  const { t } = useTranslation();
  const command = usePlayer((live) => (live.now?.playing ? 'pause' : 'play'));
  const hint = t(`player.${command}Hint`);
  return (
    <IconButton
      {...button}
      look="primary"
      icon={command}
      label={t(`player.${command}`)}
      hint={onSleepTimer ? t('player.holdForSleep', { hint }) : hint}
      onPress={togglePlaying}
      onHold={onSleepTimer}
      holdAction={onSleepTimer && { label: t('player.menu.sleep'), run: onSleepTimer }}
    />
  );
}
