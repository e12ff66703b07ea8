import { ending, setOf, type Grammar } from './nesting';

export const HEADINGS = 'h1 h2 h3 h4 h5 h6';
const BLOCKS = 'p address article aside blockquote div figure footer header hr main nav ol pre section table ul';
const HOLD_NO_BLOCKS = 'p head title rt rp math';
const FORMATTING = 'b big blink em font i nobr s small strike strong tt u';

/** Old HTML leaves out many end tags. None of these rules changes a valid XHTML or DTBook document. */
export const HTML: Grammar = {
  empty: setOf('area base basefont br col embed frame hr img input link meta param source track wbr'),
  ends: new Map([
    ...ending(BLOCKS, HOLD_NO_BLOCKS),
    ...ending(HEADINGS, `${HOLD_NO_BLOCKS} ${HEADINGS}`),
    ...ending('li', 'p li'),
    ...ending('dd dt', 'p dd dt'),
    ...ending('td th', 'p td th'),
    ...ending('tr', 'p td th tr'),
    ...ending('tbody tfoot', 'p td th tr thead tbody'),
    ...ending('rt rp', 'rt rp'),
    ...ending('a', 'a'),
    ...ending('meta link', 'title'),
    ...ending('body book frontmatter bodymatter', 'head title style script'),
  ]),
  ignoresCase: true,
  code: setOf('script style'),
  endAlone: setOf('p br'),
  transparent: setOf(FORMATTING),
  leftOpen: setOf(`${FORMATTING} a span center p li dd dt td th tr sub sup`),
};
