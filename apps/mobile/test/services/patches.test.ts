import { globSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { REMOTE_EVENTS } from '@/services/playback/audioStatus';

// The simulated phone behaves as the patched libraries do. These fail if an upgrade drops a part that it takes for granted.

const sourceOf = (library, folder) =>
  globSync(`node_modules/${library}/${folder}/**/*.{kt,swift}`)
    .map((path) => readFileSync(path, 'utf8').replace(/^\s*\/\/.*$/gm, ''))
    .join('\n');

const RELIED_ON = {
  ios: {
    'expo-audio': [
      'Float(min(rate, 3.0))',
      '"undecodable": hasFailed',
      'AVURLAssetPreferPreciseDurationAndTimingKey',
      'interruptedPlayers.subtract(',
      'showNextTrack || tracksSkip',
      'showPreviousTrack || tracksSkip',
      '.isEqual(NSDictionary(dictionary: shownInfo))',
    ],
    'expo-share-intent': ['return encodedData ?? []'],
    'expo-speech': ['isDefault: voice.identifier'],
  },
  android: {
    'expo-audio': [
      'rate.coerceIn(0.1f, 3.0f)',
      '"undecodable" to (lacksDecoder || ref.playerError != null)',
      '  ref.playWhenReady\n',
      'it.reportFocusChange(',
      'REASON_AUDIO_BECOMING_NOISY',
      'override fun seekToNext()',
      'override fun seekToPrevious()',
      'override fun onTaskRemoved(',
    ],
    'expo-network': ['allNetworks.firstOrNull { isLocalNetwork(it) }', 'NET_CAPABILITY_NOT_VPN'],
    'expo-share-intent': [
      '!intent.hasExtra(Intent.EXTRA_STREAM)',
      'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) return',
      'override fun onNewIntent(',
      // The app's plugin makes an old share no share by taking its type away.
      'if (activity?.intent?.type != null)',
    ],
    'expo-speech': [
      'OnDestroy {',
      '  dropEngineIfDead()',
      'result == TextToSpeech.ERROR',
      'val installed',
      'val isDefault',
    ],
  },
};

describe.each(Object.keys(RELIED_ON))('the installed %s source', (os) => {
  test('sends the very events that the app knows', () => {
    const lines = sourceOf('expo-audio', os).match(/(?<=sendRemoteEvent\(|"remoteEvent": |let eventName = ).*/g);
    const sent = Array.from(lines.join().matchAll(/"(\w+)"/g), ([, name]) => name);
    expect(new Set(sent)).toEqual(new Set(Object.keys(REMOTE_EVENTS)));
  });

  test.each(Object.entries(RELIED_ON[os]))('of %s has each part of its patch', (library, parts) => {
    const source = sourceOf(library, os);
    expect(parts.filter((part) => !source.includes(part))).toEqual([]);
  });
});
