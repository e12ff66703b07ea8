import { dtbookOf } from './markup';

/** Each element with an id is a phrase of four seconds, in this order, after the heading "One". */
const BODY = `<pagenum id="p1">1</pagenum>
  <p><sent id="tide">The tide turns at the café.</sent> <sent id="boats">The boats lift one by one.</sent></p>
  <p><sent id="cited">The harbour was built long ago.</sent><noteref id="ref" idref="#note">4</noteref></p>
  <p id="between">Nothing here has a note of its own, and it goes on for long enough that the last one is forgotten by the time that it has ended.</p>
  <table><tr><th id="th1">Port</th><th id="th2">Depth</th></tr><tr><td id="td1">Dover</td><td id="td2">Nine</td></tr></table>
  <p id="afterTable">The text goes on after the table.</p>
  <level2><h2 id="part">Winds</h2><pagenum id="p2">50%</pagenum>
  <sidebar><p id="box">A box starts.</p><list type="ul"><li id="li1">North</li><li id="li2">South</li></list><p id="boxEnd">The box ends.</p></sidebar>
  <p id="afterBox">Another CAFE stands by the sea.</p>
  <note id="note"><p id="noteText">It was in 1912.</p></note></level2>`;

const IDS = ['h', ...Array.from(BODY.matchAll(/ id="(?!note")(\w+)"/g), ([, id]) => id)];

export const secondsAt = (id) => 4 * IDS.indexOf(id);

/** A narrated DAISY 3 book with paragraphs, a note, a table and a sidebar that holds a list. Its audio is `a.mp3`. */
export function textbook() {
  const pars = IDS.map((id) => {
    const clip = `<audio src="a.mp3" clipBegin="${secondsAt(id)}s" clipEnd="${secondsAt(id) + 4}s"/>`;
    return `<par id="${id}"><text src="b.xml#${id}"/>${clip}</par>`;
  });
  const entry = (tag, label, id, inner = '') =>
    `<${tag}><navLabel><text>${label}</text></navLabel><content src="s.smil#${id}"/>${inner}</${tag}>`;
  const contents = entry('navPoint', 'One', 'h', entry('navPoint', 'Winds', 'part'));
  const pages = entry('pageTarget', '1', 'p1') + entry('pageTarget', '50%', 'p2');
  return dtbookOf(BODY)
    .set('b.ncx', `<ncx><navMap>${contents}</navMap><pageList>${pages}</pageList></ncx>`)
    .set('s.smil', `<smil><body>${pars.join('')}</body></smil>`)
    .set('a.mp3', String(4000 * IDS.length));
}
