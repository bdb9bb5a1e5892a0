import { parseDecimal, parseWholeNumber } from '@/utils/parseNumber';

describe('parseDecimal', () => {
  it.each([
    '0.1',
    '0,1',
    '.1',
    ',1',
    ' 0.1 ',
    '0.10',
    '\u00a00,1',
    '٠٫١',
    '０．１',
  ])('reads "%s" as 0.1', text => {
    expect(parseDecimal(text)).toBe(0.1);
  });

  it.each(['', '.', '0.1.2', '1e-1', '-1', '0 1', '0x1', 'Infinity'])(
    'rejects "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseWholeNumber', () => {
  it.each(['168', ' 168\n', '0168', '١٦٨', '१६८', '１６８'])(
    'reads %j as 168',
    text => {
      expect(parseWholeNumber(text)).toBe(168);
    },
  );

  it.each(['', '16.8', '1,680', '14 25', '-5', '10²'])('rejects "%s"', text => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});
