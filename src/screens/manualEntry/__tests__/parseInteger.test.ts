import { parseInteger } from '../parseInteger';

it.each([
  ['20', 20],
  [' 20 ', 20],
  ['020', 20],
  ['1 000', 1000],
  ['20\u00A0', 20],
  ['٢٠', 20],
  ['۲۰', 20],
  ['२०', 20],
  ['２０', 20],
])('parses %j as %d', (text, expected) => {
  expect(parseInteger(text)).toEqual({ value: expected });
});

it('parses blank text as null without an error', () => {
  expect(parseInteger('  ')).toEqual({ value: null });
});

it.each([
  ['2.5', /whole number/],
  ['2,5', /whole number/],
  ['-3', /negative/],
  ['−3', /negative/],
  ['1e3', /digits only/],
  ['0x10', /digits only/],
  ['twenty', /digits only/],
])('names the cause of rejecting %j', (text, expected) => {
  expect(parseInteger(text)).toEqual({ value: null, error: expect.stringMatching(expected) });
});
