/** Built-ins that Node has and Hermes lacks on at least one platform. */
const MISSING_IN_HERMES = [
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Array.prototype, ['toSorted']],
  [globalThis, ['CompressionStream', 'DecompressionStream']],
];

for (const [target, names] of MISSING_IN_HERMES) {
  for (const name of names) delete target[name];
}

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locale, options) {
    if (options?.notation || options?.signDisplay)
      throw new RangeError('Hermes on iOS supports neither `notation` nor `signDisplay`.');
    super(locale, options);
  }
};
