/** The characters of the Symbol font from 0x20 and from 0xA0. A space stands for a piece of a larger sign. */
const SYMBOL_FONT = {
  low: ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_ αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼',
  high: '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…  ↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑           ⟩∫',
};

/** The ticks, boxes and arrows of Wingdings. */
const WINGDINGS = new Map(
  Object.entries({ 111: '☐', 168: '☐', 223: '←', 224: '→', 251: '✗', 252: '✓', 253: '☒', 254: '☑' }),
);

/** What a character of a font of symbols looks like: an `m` in Symbol is μ. */
export function symbolOf(font: 'Symbol' | 'Wingdings', character: string): string {
  // Word may move them to a private range.
  const code = character.charCodeAt(0) % 0xf000;
  if (code > 0xff) return character;
  if (font === 'Wingdings') return WINGDINGS.get(String(code)) ?? ' ';
  return (code < 0xa0 ? SYMBOL_FONT.low[code - 0x20] : SYMBOL_FONT.high[code - 0xa0]) ?? ' ';
}
