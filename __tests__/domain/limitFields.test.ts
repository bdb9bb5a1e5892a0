import { createLimitFields, validateLimitFields } from '@/domain/limitFields';
import { STANDARD_LIMITS } from '@/domain/limits';

const validateChanges = changes =>
  validateLimitFields({ ...createLimitFields(STANDARD_LIMITS), ...changes });

it('accepts confidence limits equal to the countable limits', () => {
  expect(
    validateChanges({ confLower: ' 10', confUpper: '300 ' }).value,
  ).toEqual({
    lower: 10,
    upper: 300,
    confLower: 10,
    confUpper: 300,
  });
});

it.each([
  ['lower', '', /whole number/],
  ['upper', '1.5', /whole number/],
  ['confLower', '0', /from 1 to 10,000/],
  ['confUpper', '10001', /from 1 to 10,000/],
  ['lower', '300', /less than upper \(300\)/],
  ['confLower', '11', /countable lower limit \(10\)/],
  ['confUpper', '299', /countable upper limit \(300\)/],
])('rejects %s "%s"', (field, text, expected) => {
  expect(validateChanges({ [field]: text })).toEqual({
    value: null,
    errors: { [field]: expect.stringMatching(expected) },
  });
});
