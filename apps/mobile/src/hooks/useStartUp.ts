import { useCallback, useEffect, useState } from 'react';
import { IMPORT_QUESTIONS, importShared } from '@/actions/imports';
import { watchPlayer } from '@/actions/player';
import { saveAtStops } from '@/actions/saving';
import { watchUpkeep } from '@/actions/upkeep';
import { onSharedFiles } from '@/services/incoming/share';
import { hideSplash } from '@/services/system/launch';
import { attempt, explainFailure, watchScreenReader } from '@/stores/announcer';
import { openBooks } from '@/stores/books';
import { watchImports } from '@/stores/imports';
import { useSettings } from '@/stores/settings';

type StartUp = { state: 'starting' | 'ready' } | { state: 'failed'; reason: string };

let tied = false;

/** Once and for good, because Android may destroy the screens and build them again while the book plays on. */
function tieStoresToDevice(): void {
  if (tied) return;
  tied = true;
  watchScreenReader();
  watchPlayer();
  watchImports();
  watchUpkeep();
  saveAtStops();
}

/** Opens the library and the settings, and then keeps the stores tied to the device. */
export function useStartUp(): StartUp & { retry(): void } {
  const [startUp, setStartUp] = useState<StartUp>({ state: 'starting' });

  const start = useCallback(() => {
    void Promise.all([openBooks(IMPORT_QUESTIONS), useSettings.persist.rehydrate()])
      .then(
        () => setStartUp({ state: 'ready' }),
        (error: unknown) => setStartUp({ state: 'failed', reason: explainFailure(error) }),
      )
      .finally(hideSplash);
  }, []);
  useEffect(start, [start]);

  useEffect(() => {
    if (startUp.state !== 'ready') return;
    tieStoresToDevice();
    return onSharedFiles((files) => attempt(importShared(files)));
  }, [startUp.state]);

  return { ...startUp, retry: start };
}
