import { primaryLanguage } from './language';

const CUES = [
  ...(['page', 'note', 'sidebar', 'producerNote', 'image', 'table', 'superscript', 'sub'] as const),
  ...(['fraction', 'over', 'power', 'root', 'index', 'end', 'minus', 'times', 'open', 'close'] as const),
];

/** A word that the voice adds to the book's own. */
export type Cue = (typeof CUES)[number];

/** By language, in the order of `CUES`. */
const WORDS: Record<string, string> = {
  en: `page, note, sidebar, producer's note, image, table, superscript, sub,
    fraction, over, to the power, root, index, end, minus, times, open bracket, close bracket`,
  da: `side, note, tekstboks, producentens note, billede, tabel, hævet, sænket,
    brøk, over, opløftet i, rod, indeks, slut, minus, gange, parentes start, parentes slut`,
  de: `Seite, Anmerkung, Kasten, Produktionshinweis, Bild, Tabelle, hochgestellt, Index,
    Bruch, durch, hoch, Wurzel, Grad, Ende, minus, mal, Klammer auf, Klammer zu`,
  el: `σελίδα, σημείωση, πλαίσιο, σημείωση παραγωγού, εικόνα, πίνακας, εκθέτης, δείκτης,
    κλάσμα, διά, στη δύναμη, ρίζα, τάξη, τέλος, μείον, επί, ανοίγει παρένθεση, κλείνει παρένθεση`,
  es: `página, nota, recuadro, nota del productor, imagen, tabla, superíndice, sub,
    fracción, sobre, elevado a, raíz, índice, fin, menos, por, abre paréntesis, cierra paréntesis`,
  fi: `sivu, viite, tietolaatikko, tuottajan huomautus, kuva, taulukko, yläindeksi, alaindeksi,
    murtoluku, per, potenssiin, juuri, indeksi, loppu, miinus, kertaa, sulku auki, sulku kiinni`,
  fr: `page, note, encadré, note du producteur, image, tableau, exposant, indice,
    fraction, sur, puissance, racine, indice, fin, moins, fois, parenthèse ouvrante, parenthèse fermante`,
  it: `pagina, nota, riquadro, nota del produttore, immagine, tabella, apice, pedice,
    frazione, fratto, elevato a, radice, indice, fine, meno, per, aperta parentesi, chiusa parentesi`,
  ja: `ページ, 注, 囲み記事, 製作者注, 画像, 表, 上付き, 下付き,
    分数, 割る, 累乗, ルート, 指数, 終わり, マイナス, 掛ける, かっこ, かっこ閉じ`,
  nl: `pagina, noot, kader, noot van de producent, afbeelding, tabel, superscript, sub,
    breuk, gedeeld door, tot de macht, wortel, index, einde, min, maal, haakje openen, haakje sluiten`,
  no: `side, note, rammetekst, produsentens merknad, bilde, tabell, hevet, senket,
    brøk, over, opphøyd i, rot, indeks, slutt, minus, ganger, parentes start, parentes slutt`,
  pl: `strona, przypis, ramka, uwaga producenta, ilustracja, tabela, indeks górny, indeks dolny,
    ułamek, przez, do potęgi, pierwiastek, stopnia, koniec, minus, razy, otwórz nawias, zamknij nawias`,
  pt: `página, nota, caixa de texto, nota do produtor, imagem, tabela, sobrescrito, índice,
    fração, sobre, elevado a, raiz, índice, fim, menos, vezes, abre parêntese, fecha parêntese`,
  ru: `страница, примечание, врезка, примечание издателя, изображение, таблица, верхний индекс, нижний индекс,
    дробь, делить на, в степени, корень, степени, конец, минус, умножить на, открыть скобку, закрыть скобку`,
  sv: `sida, not, sidotext, producentens kommentar, bild, tabell, upphöjt, nedsänkt,
    bråk, genom, upphöjt till, rot, index, slut, minus, gånger, vänsterparentes, högerparentes`,
  zh: `页码, 注释, 边栏, 制作者注, 图片, 表格, 上标, 下标,
    分数, 除以, 乘方, 根号, 根指数, 结束, 减, 乘, 左括号, 右括号`,
};

const TABLE = new Map(Object.entries(WORDS).map(([language, words]) => [language, words.split(/,\s+/)]));

/** In English where the table lacks the language. */
export function cueWord(cue: Cue, language: string | null): string {
  const words = TABLE.get(primaryLanguage(language) ?? '') ?? TABLE.get('en');
  return words?.[CUES.indexOf(cue)] ?? cue;
}

export function inEveryLanguage(cue: Cue): string[] {
  return [...TABLE.values()].map((words) => words[CUES.indexOf(cue)] ?? cue);
}
