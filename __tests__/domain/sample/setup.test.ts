import { incrementName } from '@/domain/sample/setup';
import {
  createSetupFields,
  validateSetupFields,
} from '@/domain/sample/setupFields';

import { buildSetup } from '../../../test/builders/sample';

describe('validateSetupFields', () => {
  const validateChanges = changes =>
    validateSetupFields({ ...createSetupFields(buildSetup()), ...changes });

  it.each([
    [{ volumeMl: ' 0,1 ' }, { volumeMl: 0.1 }],
    [{ volumeMl: '0.01' }, { volumeMl: 0.01 }],
    [{ volumeMl: '10' }, { volumeMl: 10 }],
    [{ name: '  Tank   4 ' }, { name: 'Tank 4' }],
    [{ firstExponent: 0 }, { firstExponent: 0 }],
    [{ firstExponent: -8 }, { firstExponent: -8 }],
  ])('accepts %j', (changes, expected) => {
    expect(validateChanges(changes).value).toMatchObject(expected);
  });

  it.each([
    [{ name: '   ' }, 'name'],
    [{ name: 'x'.repeat(81) }, 'name'],
    [{ note: 'x\n'.repeat(21) }, 'note'],
    [{ volumeMl: '0' }, 'volumeMl'],
    [{ volumeMl: '10.1' }, 'volumeMl'],
    [{ volumeMl: '0.1234' }, 'volumeMl'],
    [{ volumeMl: 'one' }, 'volumeMl'],
    [{ unit: 'g', firstExponent: 0 }, 'firstExponent'],
    [{ firstExponent: -9 }, 'dilutionCount'],
  ])('rejects %j', (changes, field) => {
    expect(validateChanges(changes)).toEqual({
      value: null,
      errors: { [field]: expect.any(String) },
    });
  });
});

describe('incrementName', () => {
  it.each([
    ['Tank 09', 'Tank 10'],
    ['Tank 99', 'Tank 100'],
    ['L-0007', 'L-0008'],
    ['Line 3 swab', 'Line 3 swab 2'],
    ['20270108000000000001', '20270108000000000002'],
  ])('converts "%s" to "%s"', (name, expected) => {
    expect(incrementName(name)).toBe(expected);
  });
});
