import {createField, getFullRange} from './field';
import {prepareText} from './preparedText';

function alignField(value: string, queryText: string) {
  const text = prepareText({kind: 'typed', text: queryText});
  const field = createField(value);
  return text.align(field, getFullRange(field), getFullRange(text));
}

describe('createAligner', () => {
  it('locates a field inside the text', () => {
    expect(alignField('Pink Moon', 'nick drake pink moon')).toMatchObject({
      textRange: {start: 9, end: 17},
      matchCount: 8,
      errorCount: 0,
    });
  });

  it('counts look-alikes as matches', () => {
    expect(alignField('Pink Moon', 'P1NK M00N')?.matchCount).toBe(8);
  });

  it.each([
    ['missing', 'marque moon'],
    ['extra', 'marqxuee moon'],
    ['wrong', 'marxuee moon'],
  ])('counts a %s character as one error', (_name, text) => {
    expect(alignField('Marquee Moon', text)?.errorCount).toBe(1);
  });

  it('covers only the part of a field that a cut text shows', () => {
    expect(alignField('Remain In Light', 'in light')?.fieldRange).toEqual({
      start: 6,
      end: 13,
    });
  });

  it('stops at the end of a word when the next one only happens to fit', () => {
    expect(alignField('Mitchell', 'mitchel blue')?.textRange.end).toBe(7);
  });

  it('returns null when no character matches', () => {
    expect(alignField('Low', 'xyz')).toBeNull();
  });
});
