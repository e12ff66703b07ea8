import type { Player, Voice } from '@daisy-player/playback';
import { createDevicePlayer } from '@/services/playback/player';

let player: Player | undefined;

/** The app's one player. It outlives every screen. */
export function getPlayer(): Player {
  return (player ??= createDevicePlayer());
}

export function loadVoices(): Promise<Voice[]> {
  return getPlayer().voices();
}
