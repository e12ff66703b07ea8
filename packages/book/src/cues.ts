import { primaryLanguage } from './language';

const CUES = [
  'page',
  'note',
  'sidebar',
  'producerNote',
  'image',
  'table',
  'superscript',
  'sub',
  'fraction',
  'over',
  'power',
  'root',
  'index',
  'end',
  'minus',
  'times',
  'open',
  'close',
  'factorial',
  'prime',
  'bar',
] as const;

/** A word that the voice adds to the book's own. */
export type Cue = (typeof CUES)[number];

/** By language, in the order of `CUES`. */
const WORDS: Record<string, string> = {
  en: `page, note, sidebar, producer's note, image, table, superscript, sub,
    fraction, over, to the power, root, index, end, minus, times, open bracket, close bracket,
    factorial, prime, bar`,
  da: `side, note, tekstboks, producentens note, billede, tabel, hævet, sænket,
    brøk, over, opløftet i, rod, indeks, slut, minus, gange, parentes start, parentes slut,
    fakultet, mærke, streg`,
  de: `Seite, Anmerkung, Kasten, Produktionshinweis, Bild, Tabelle, hochgestellt, Index,
    Bruch, durch, hoch, Wurzel, Grad, Ende, minus, mal, Klammer auf, Klammer zu,
    Fakultät, Strich, Balken`,
  el: `σελίδα, σημείωση, πλαίσιο, σημείωση παραγωγού, εικόνα, πίνακας, εκθέτης, δείκτης,
    κλάσμα, διά, στη δύναμη, ρίζα, τάξη, τέλος, μείον, επί, ανοίγει παρένθεση, κλείνει παρένθεση,
    παραγοντικό, τόνος, γραμμή`,
  es: `página, nota, recuadro, nota del productor, imagen, tabla, superíndice, sub,
    fracción, sobre, elevado a, raíz, índice, fin, menos, por, abre paréntesis, cierra paréntesis,
    factorial, prima, barra`,
  fi: `sivu, viite, tietolaatikko, tuottajan huomautus, kuva, taulukko, yläindeksi, alaindeksi,
    murtoluku, per, potenssiin, juuri, indeksi, loppu, miinus, kertaa, sulku auki, sulku kiinni,
    kertoma, pilkku, viiva`,
  fr: `page, note, encadré, note du producteur, image, tableau, exposant, indice,
    fraction, sur, puissance, racine, indice, fin, moins, fois, parenthèse ouvrante, parenthèse fermante,
    factorielle, prime, barre`,
  it: `pagina, nota, riquadro, nota del produttore, immagine, tabella, apice, pedice,
    frazione, fratto, elevato a, radice, indice, fine, meno, per, aperta parentesi, chiusa parentesi,
    fattoriale, primo, barra`,
  ja: `ページ, 注, 囲み記事, 製作者注, 画像, 表, 上付き, 下付き,
    分数, 割る, 累乗, ルート, 指数, 終わり, マイナス, 掛ける, かっこ, かっこ閉じ,
    階乗, プライム, バー`,
  nl: `pagina, noot, kader, noot van de producent, afbeelding, tabel, superscript, sub,
    breuk, gedeeld door, tot de macht, wortel, index, einde, min, maal, haakje openen, haakje sluiten,
    faculteit, accent, streep`,
  no: `side, note, rammetekst, produsentens merknad, bilde, tabell, hevet, senket,
    brøk, over, opphøyd i, rot, indeks, slutt, minus, ganger, parentes start, parentes slutt,
    fakultet, merket, strek`,
  pl: `strona, przypis, ramka, uwaga producenta, ilustracja, tabela, indeks górny, indeks dolny,
    ułamek, przez, do potęgi, pierwiastek, stopnia, koniec, minus, razy, otwórz nawias, zamknij nawias,
    silnia, prim, kreska`,
  pt: `página, nota, caixa de texto, nota do produtor, imagem, tabela, sobrescrito, índice,
    fração, sobre, elevado a, raiz, índice, fim, menos, vezes, abre parêntese, fecha parêntese,
    fatorial, linha, barra`,
  ru: `страница, примечание, врезка, примечание издателя, изображение, таблица, верхний индекс, нижний индекс,
    дробь, делить на, в степени, корень, степени, конец, минус, умножить на, открыть скобку, закрыть скобку,
    факториал, штрих, черта`,
  sv: `sida, not, sidotext, producentens kommentar, bild, tabell, upphöjt, nedsänkt,
    bråk, genom, upphöjt till, rot, index, slut, minus, gånger, vänsterparentes, högerparentes,
    fakultet, prim, streck`,
  zh: `页码, 注释, 边栏, 制作者注, 图片, 表格, 上标, 下标,
    分数, 除以, 乘方, 根号, 根指数, 结束, 减, 乘, 左括号, 右括号,
    阶乘, 撇, 杠`,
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
