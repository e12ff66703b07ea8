// The phone's side: the real Wi-Fi service, words and library, in a process whose memory and clock are its own.
import { LIMITS } from '@daisy-player/book';
import { openLibrary } from '@daisy-player/library';
import { describeOutcome, describeProblem, pageWords, shownAddress } from '@/i18n/describeWifi';
import { startWifiImport } from '@/services/wifi/wifiImport';
import { PALETTES } from '@/utils/theme';
import { nodePorts } from '../../tools/node/ports';
import { faults } from './bridge';
import { AppState } from './native';

// The question about a copy is never answered, which keeps an import running.
const opening = openLibrary({ ...nodePorts(process.env.PHONE_FOLDER), confirmCopy: () => new Promise(() => {}) });
const uploads = new Map();
let status;
let leave;

const commands = {
  async enter(port) {
    const library = await opening;
    await new Promise((resolve) => {
      leave = startWifiImport({
        port,
        page: { words: pageWords(), colors: PALETTES },
        maxBytes: LIMITS.archiveBytes,
        importFile: (file) => library.imports.add([file]).then(describeOutcome),
        describeProblem,
        onUpload: (upload) => uploads.set(upload.id, upload),
        onProblem() {},
        onStatus: (next) => resolve((status = next)),
      });
    });
    return status.state === 'serving' ? shownAddress(status) : status.state;
  },
  leave: () => leave(),
  state: () => status.state,
  uploads: () => [...uploads.values()],
  books: async () => (await opening).listBooks(),
  peakMegabytes: () => process.resourceUsage().maxRSS / 1024,
  loseReplies: (count) => (faults.lostReplies = count),
  moveTo(state) {
    AppState.currentState = state;
    AppState.listeners.forEach((listener) => listener(state));
  },
  skipMinutes(minutes) {
    const { now } = Date;
    Date.now = () => now() + minutes * 60_000;
  },
};

process.on('message', async ({ command, value }) => process.send({ result: await commands[command](value) }));
process.on('disconnect', () => process.exit());
