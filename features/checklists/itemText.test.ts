import { array, assert, constantFrom, nat, oneof, property, string } from 'fast-check';

import { parseItemLines } from './itemText';

describe('parseItemLines', () => {
  it('makes one item of each non-empty line', () => {
    expect(parseItemLines(' Milk \r\n\r\nBrown\teggs\n', 0).texts).toEqual(['Milk', 'Brown eggs']);
  });

  it.each(['- ', '* ', '•', '1. ', '12) ', '- [ ] ', '[x] ', '☐ ', '✔️ ', '\t◦\t'])(
    'strips the marker %j',
    (marker) => expect(parseItemLines(`${marker}Milk`, 0).texts).toEqual(['Milk']),
  );

  it.each(['1.5 kg flour', '2 towels', '-18° sleeping bag', '🎂 cake', '[urgent] call'])(
    'keeps %j whole',
    (line) => expect(parseItemLines(line, 0).texts).toEqual([line]),
  );

  it('returns an overlong line as the remainder, and accepts the others', () => {
    const longLine = 'x'.repeat(121);

    expect(parseItemLines(`Milk\n${longLine}\nEggs`, 0)).toEqual({
      texts: ['Milk', 'Eggs'],
      remainder: longLine,
      error: 'An item can be up to 120 characters.',
    });
  });

  it('counts an emoji as one character', () => {
    expect(parseItemLines('🎈'.repeat(120), 0).error).toBeNull();
  });

  it('returns the lines past the item limit as the remainder', () => {
    expect(parseItemLines('Milk\nEggs\nJam', 499)).toEqual({
      texts: ['Milk'],
      remainder: 'Eggs\nJam',
      error: 'A list can hold up to 500 items.',
    });
  });

  it('accepts only single lines of 1 to 120 characters, up to the item limit', () => {
    const fragment = oneof(string({ maxLength: 150 }), constantFrom('\n', '\r\n', '- ', '1. '));
    assert(
      property(array(fragment), nat(500), (fragments, itemCount) => {
        const { texts } = parseItemLines(fragments.join(''), itemCount);
        expect(itemCount + texts.length).toBeLessThanOrEqual(500);
        for (const text of texts) expect(text).toMatch(/^\S.{0,119}$/u);
      }),
      { seed: 1 },
    );
  });
});
