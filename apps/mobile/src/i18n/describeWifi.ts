import { LIMITS } from '@daisy-player/book';
import type { ImportJob } from '@daisy-player/library';
import { IDLE_MINUTES, type ImportOutcome, type PageWords, type UploadProblem } from '@daisy-player/wifi-import';
import { WIFI_PORT, type WifiAddress, type WifiStop } from '@/utils/wifiStatus';
import { t } from '.';
import { describeJob } from './describe';
import { shownSize } from './quantities';

export function shownAddress({ host, port }: WifiAddress): string {
  return `http://${host}:${port}`;
}

/** Digit by digit, with a pause at each sign, so that it can be typed while it is heard. */
export function spokenAddress({ host, port }: WifiAddress): string {
  const spelled = (digits: string) => [...digits].join(' ');
  return t('wifi.spokenAddress', {
    host: host.split('.').map(spelled).join(t('wifi.spokenDot')),
    port: spelled(String(port)),
  });
}

export function describeStop(stop: WifiStop): { title: string; advice: string } {
  return {
    title: t(`wifi.stopped.${stop}.title`, { port: WIFI_PORT, minutes: IDLE_MINUTES }),
    advice: t(`wifi.stopped.${stop}.advice`),
  };
}

export function pageWords(): PageWords {
  return { ...t('wifi.page', { returnObjects: true }), formats: t('imports.formats') };
}

export function describeOutcome(jobs: ImportJob[]): ImportOutcome {
  return { added: jobs.every((job) => job.state === 'done'), message: jobs.map(describeJob).join('. ') };
}

export function describeProblem(problem: UploadProblem): string {
  if (problem === 'no-storage') return t('book.error.no-storage');
  return t(`wifi.problem.${problem}`, { size: shownSize(LIMITS.archiveBytes) });
}
