import fc from 'fast-check';

const likelySlip = fc.string({
  unit: fc.constantFrom(...'0123456789+-*/ abikpwKPRGS'),
  maxLength: 3,
});

/** Any text at all, or a good text with a few characters replaced. */
export function damaged(goodText) {
  const edited = fc
    .tuple(
      goodText,
      fc.nat(),
      fc.nat(2),
      fc.oneof(likelySlip, fc.string({ unit: 'binary', maxLength: 2 })),
    )
    .map(([text, place, removed, inserted]) => {
      const start = place % (text.length + 1);
      return text.slice(0, start) + inserted + text.slice(start + removed);
    });
  return fc.oneof(edited, edited, fc.string({ unit: 'binary' }));
}

/** The parser's message, or "read" if what it read survives being written and read again. */
export function outcomeOf(parse, write, text) {
  let value;
  try {
    value = parse(text);
  } catch (error) {
    return error.message;
  }
  return JSON.stringify(parse(write(value))) === JSON.stringify(value) ? 'read' : 'misread';
}
