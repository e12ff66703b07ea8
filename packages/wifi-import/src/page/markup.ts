import type { PageContent } from '../api';
import { CHUNK_BYTES, LOCKED_MS, UPLOAD_PATH, type PageSettings } from '../protocol';
import script from './script.json';
import { styleSheet } from './style';

const POLICY =
  "default-src 'none'; connect-src 'self'; img-src data:; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The whole page. It loads nothing else, since the network may have no way out. */
export function renderPage({ words, colors }: PageContent, token: string): string {
  const settings: PageSettings = { token, words, path: UPLOAD_PATH, chunkBytes: CHUNK_BYTES, patienceMs: LOCKED_MS };
  return `<!doctype html>
<html lang="${escaped(words.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<link rel="icon" href="data:,">
<title>${escaped(words.title)}</title>
<style>${styleSheet(colors)}</style>
</head>
<body data-settings="${escaped(JSON.stringify(settings))}">
<main>
<h1>${escaped(words.title)}</h1>
<p>${escaped(words.intro)}</p>
<div id="area">
<p id="drop">${escaped(words.drop)}</p>
<button id="choose" type="button" aria-describedby="drop formats">${escaped(words.choose)}</button>
<input id="chooser" type="file" multiple hidden>
<p id="formats">${escaped(words.formats)}</p>
</div>
<p id="status" role="status"></p>
<h2 id="heading">${escaped(words.uploads)}</h2>
<p id="none">${escaped(words.none)}</p>
<ul id="uploads" role="list" aria-labelledby="heading"></ul>
</main>
<script>${script}</script>
</body>
</html>`;
}
