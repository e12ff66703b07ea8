// This folder runs in the computer's browser. After a change, `npm run wifi-page` bundles it into `../script.json`.
import { post } from './phone';
import { addFiles, unsent } from './uploads';
import { byId } from './view';

const chooser = byId<HTMLInputElement>('chooser');
const area = byId('area');

byId('choose').addEventListener('click', () => chooser.click());
chooser.addEventListener('change', () => {
  addFiles(chooser.files);
  chooser.value = '';
});

// The whole page takes a drop or a paste, so that there is nothing to aim at.
addEventListener('paste', (event) => addFiles(event.clipboardData?.files));
addEventListener('dragover', (event) => {
  event.preventDefault();
  area.classList.add('over');
});
addEventListener('dragleave', () => area.classList.remove('over'));
addEventListener('drop', (event) => {
  event.preventDefault();
  area.classList.remove('over');
  addFiles(event.dataTransfer?.files);
});

addEventListener('beforeunload', (event) => {
  if (unsent.size > 0) event.preventDefault();
});
addEventListener('pagehide', () => {
  const [id] = unsent;
  if (id) void post({ action: 'cancel', id }, { keepalive: true });
});
