import { switchesFor } from '@daisy-player/book';
import { t } from '@/i18n';
import { announce } from '@/stores/announcer';
import { showDialog } from '@/stores/dialogs';
import { openReading } from '@/stores/player';

/** Offers the switches for what the open book has. */
export async function showReadingOptions(): Promise<void> {
  const switches = switchesFor(await openReading().index.spanKinds());
  if (switches.length === 0) announce(t('settings.nothingToSkip'));
  else showDialog({ title: t('settings.readingOptions'), switches });
}
