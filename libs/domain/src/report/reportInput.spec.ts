import { parseComment, parseDelayMinutes } from './reportInput';

describe('parseDelayMinutes', () => {
  it.each([
    [' 05 ', 5],
    ['1', 1],
    ['180', 180],
    ['  ', null],
  ])('reads %j as %s', (text, value) => {
    expect(parseDelayMinutes(text)).toEqual({ isValid: true, value });
  });

  it.each(['0', '181', '2,5', '2.5', '-5', '1e2', '0x10', 'five'])('rejects %j', (text) => {
    expect(parseDelayMinutes(text)).toEqual({ isValid: false });
  });
});

describe('parseComment', () => {
  it('reads blank text as no comment', () => {
    expect(parseComment(' \n')).toEqual({ isValid: true, value: null });
  });

  it('keeps markup and placeholders unchanged', () => {
    const value = '<b>%{count}</b> https://example.com';
    expect(parseComment(value)).toEqual({ isValid: true, value });
  });

  it('accepts 200 characters, not counting the surrounding spaces', () => {
    const value = 'a'.repeat(200);
    expect(parseComment(` ${value} `)).toEqual({ isValid: true, value });
  });

  it('rejects 201 characters', () => {
    expect(parseComment('a'.repeat(201))).toEqual({ isValid: false });
  });
});
