/** Runs in the computer's browser. It is a string because Hermes keeps no function's source. */
export const SCRIPT = `
const { token, words, path, chunkBytes, patienceMs } = JSON.parse(document.body.dataset.settings);
const RETRY_MS = 1000;
const POLL_MS = 400;
const REPLY_MS = 30000;
const byId = (id) => document.getElementById(id);
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Files go one at a time. The next does not wait for the import of the last.
let sending = Promise.resolve();
let importing = Promise.resolve();
const unsent = new Set();
let news = [];

// Messages that come close together are said as one, since each would cut off the one before.
function say(text) {
  if (news.push(text) > 1) return;
  byId('status').textContent = '';
  setTimeout(() => {
    byId('status').textContent = news.join(' ');
    news = [];
  }, 200);
}

// A row is not a live region and its bar is hidden from screen readers, so progress is read only on demand.
function addRow(name) {
  const row = document.createElement('li');
  const [title, detail, bar] = ['strong', 'p', 'progress'].map((tag) => row.appendChild(document.createElement(tag)));
  title.textContent = name;
  title.dir = 'auto';
  bar.max = 100;
  bar.setAttribute('aria-hidden', 'true');
  byId('none').hidden = true;
  byId('uploads').append(row);

  return (state, { percent, message } = {}) => {
    const text = [words[state], message].filter(Boolean).join('. ');
    const isNews = state !== row.className && state !== 'waiting' && state !== 'importing';
    if (isNews) say(name + ': ' + text.replace(/[.]?$/, '.'));
    row.className = state;
    detail.textContent = percent === undefined ? text : text + ', ' + percent + '%';
    if (percent !== undefined) bar.value = percent;
  };
}

function post(message, options) {
  // Without the charset, Android's server reads the body as ASCII.
  const headers = { 'Content-Type': 'application/json; charset=utf-8' };
  return fetch(path, { method: 'POST', headers, body: JSON.stringify({ token, ...message }), ...options });
}

// Keeps trying while the phone is locked or out of reach, for as long as the phone would keep the upload.
async function ask(message, onSilence) {
  const deadline = Date.now() + patienceMs;
  for (let tries = 0; Date.now() < deadline; tries += 1) {
    try {
      const reply = await post(message, { signal: AbortSignal.timeout?.(REPLY_MS) });
      if (reply.ok) return await reply.json();
      if (reply.status < 500) return { state: 'failed', message: words.outdated, lost: true };
    } catch {}
    if (tries > 0) onSilence();
    await pause(RETRY_MS);
  }
  return { state: 'failed', message: words.unreachable, lost: true };
}

// Null for a folder, and for a file that has changed or gone since it was chosen.
function readChunk(file, offset) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.lastIndexOf(',') + 1));
    reader.onerror = () => resolve(null);
    reader.readAsDataURL(file.size > chunkBytes ? file.slice(offset, offset + chunkBytes) : file);
  });
}

async function send(id, file, show) {
  const unreadable = { state: 'failed', message: words.unreadable };
  const onSilence = () => show('reconnecting');
  if ((await readChunk(file, 0)) === null) return unreadable;
  let upload = await ask({ action: 'begin', id, name: file.name, size: file.size }, onSilence);
  while (upload.state === 'receiving') {
    show('sending', { percent: Math.floor((100 * upload.received) / file.size) });
    const data = await readChunk(file, upload.received);
    if (!data) {
      await ask({ action: 'cancel', id }, onSilence);
      return unreadable;
    }
    upload = await ask({ action: 'chunk', id, offset: upload.received, data }, onSilence);
  }
  return upload;
}

// An import goes on when the listener leaves the screen, so losing track of it is no failure.
async function awaitImport(id, show) {
  for (;;) {
    const upload = await ask({ action: 'status', id }, () => show('sent'));
    if (upload.lost) return show('sent');
    show(upload.state, upload);
    if (upload.state !== 'importing') return;
    await pause(POLL_MS);
  }
}

function addFiles(files) {
  if (files.length === 0) say(words.noFiles);
  for (const file of files) {
    const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
    const show = addRow(file.name);
    show('waiting');
    unsent.add(id);
    sending = sending.then(async () => {
      const upload = await send(id, file, show);
      unsent.delete(id);
      show(upload.state, upload);
      if (upload.state === 'importing') importing = importing.then(() => awaitImport(id, show));
    });
  }
}

byId('choose').addEventListener('click', () => byId('chooser').click());
byId('chooser').addEventListener('change', ({ target }) => {
  addFiles([...target.files]);
  target.value = '';
});

// The whole page takes a drop or a paste, so that there is nothing to aim at.
addEventListener('paste', (event) => addFiles([...event.clipboardData.files]));
addEventListener('dragover', (event) => {
  event.preventDefault();
  byId('area').classList.add('over');
});
addEventListener('dragleave', () => byId('area').classList.remove('over'));
addEventListener('drop', (event) => {
  event.preventDefault();
  byId('area').classList.remove('over');
  addFiles([...event.dataTransfer.files]);
});

addEventListener('beforeunload', (event) => {
  if (unsent.size > 0) event.preventDefault();
});
addEventListener('pagehide', () => {
  const [id] = unsent;
  if (id) post({ action: 'cancel', id }, { keepalive: true }).catch(() => {});
});
`;
