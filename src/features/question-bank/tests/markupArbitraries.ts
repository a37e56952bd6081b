import fc from 'fast-check';

export const FUZZ_PARAMETERS = { seed: 20270108, numRuns: 2000 };

interface Fragment {
  markup: string;
  spokenText: string;
}

function createSequenceArbitrary(...arbitraries: fc.Arbitrary<Fragment>[]) {
  return fc
    .array(fc.oneof(...arbitraries), { minLength: 1, maxLength: 4 })
    .map(fragments => ({
      markup: fragments.map(fragment => fragment.markup).join(''),
      spokenText: fragments.map(fragment => fragment.spokenText).join(''),
    }));
}

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'土𠮷のっダー、。（）「」a1.5 >&'),
  minLength: 1,
});

const inlineArbitrary = textArbitrary.chain(text =>
  fc.constantFrom<Fragment>(
    { markup: text, spokenText: text },
    { markup: `<sub>${text}</sub>`, spokenText: text },
    { markup: `<sup>${text}</sup>`, spokenText: text },
    { markup: `<bar>${text}</bar>`, spokenText: `${text}バー` },
    { markup: `<blank>${text}</blank>`, spokenText: `（${text}）` },
    { markup: `<ruby>${text}<rt>よみ</ruby>`, spokenText: text },
  ),
);

const operandArbitrary = createSequenceArbitrary(inlineArbitrary);

const fractionArbitrary = fc
  .tuple(operandArbitrary, operandArbitrary)
  .map(([numerator, denominator]) => ({
    markup: `<frac>${numerator.markup}<over>${denominator.markup}</frac>`,
    spokenText: `${denominator.spokenText}分の${numerator.spokenText}`,
  }));

const boldArbitrary = createSequenceArbitrary(
  inlineArbitrary,
  fractionArbitrary,
).map(fragment => ({ ...fragment, markup: `<b>${fragment.markup}</b>` }));

/** One paragraph of valid markup, with the text that a screen reader says for it. */
export const validMarkupArbitrary = createSequenceArbitrary(
  inlineArbitrary,
  fractionArbitrary,
  boldArbitrary,
);

const TAGS = 'b sub sup bar blank frac over ruby rt'
  .split(' ')
  .flatMap(name => [`<${name}>`, `</${name}>`]);

/** Tags, valid fragments and arbitrary Unicode in any order. */
export const tagSequenceArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...TAGS, '<', '>', '\n'),
      fc.string({ unit: 'binary' }),
      validMarkupArbitrary.map(fragment => fragment.markup),
    ),
  )
  .map(parts => parts.join(''));
