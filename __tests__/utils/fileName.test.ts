import { createFileName } from '@/utils/fileName';

it.each([
  ['../a/b:c', 'a-b-c_2027-01-08.png'],
  ['Crème 100% #2?', 'Crème-100-2_2027-01-08.png'],
  ['牛乳 🥛', '牛乳_2027-01-08.png'],
  ['...', '2027-01-08.png'],
])('converts "%s" to %s', (name, expected) => {
  expect(createFileName([name, '2027-01-08'], 'png')).toBe(expected);
});

it('keeps a name of 80 four-byte letters under 255 bytes', () => {
  const fileName = createFileName(
    ['𠮷'.repeat(80), '2027-01-08', '1e-10 plate 3'],
    'jpg',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});
