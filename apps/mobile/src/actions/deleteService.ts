import type { OnlineService } from '@daisy-player/library';
import { t } from '@/i18n';
import { announce } from '@/stores/announcer';
import { confirm } from '@/stores/dialogs';
import { removeService } from '@/stores/onlineServices';

export async function askToDeleteService(service: OnlineService): Promise<void> {
  const { name } = service;
  const action = { label: t('common.delete'), hint: t('online.deleteHint'), destructive: true };
  const question = { title: t('online.deleteTitle', { name }), message: t('online.deleteMessage'), action };
  if (!(await confirm(question))) return;
  await removeService(service);
  announce(t('online.deleted', { name }));
}
