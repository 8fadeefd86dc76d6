const LONG_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    hts: 'heights',
    spgs: 'springs',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    nyc: 'newyork',
  }),
);

/** Lower-case words with no accents or punctuation, so "D.C." is "dc". */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}'’ʻ`]|(?<=\b\p{L})\.(?=\p{L}\b)/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The same for every spelling of a name: "St. Louis" and "Saint Louis", "McLean" and "Mc Lean". */
export function keyOf(words: readonly string[]): string {
  const key = words.map(word => LONG_FORMS.get(word) ?? word).join('');
  return key === 'newyorkcity' ? 'newyork' : key;
}
