import fc from 'fast-check';

import { calculateFromCounts } from '../../../test/builders/series';

fc.configureGlobal({ seed: 7218, numRuns: 500 });

const plateArbitrary = fc.oneof(
  fc.constantFrom(0, 'tntc', 'spreader'),
  fc.nat(12),
  fc.nat(400),
  fc.record({
    rawCount: fc.integer({ min: 1, max: 9999 }),
    sector: fc.constantFrom(1, 2, 4, 8),
  }),
);

const countsArbitrary = fc.array(
  fc.array(plateArbitrary, { minLength: 1, maxLength: 3 }),
  { minLength: 1, maxLength: 8 },
);

const checkProperty = assertion =>
  fc.assert(fc.property(countsArbitrary, assertion));

const getComparableFields = result => ({
  branch: result.branch,
  value: result.value,
  estimated: result.estimated,
  keptDilutionIds: result.keptDilutionIds,
  warningCodes: result.warnings.map(warning => warning.code),
});

it('ignores the order of the plates within a dilution', () => {
  checkProperty(counts => {
    const rotated = counts.map(([first, ...rest]) => [...rest, first]);

    expect(getComparableFields(calculateFromCounts(rotated))).toEqual(
      getComparableFields(calculateFromCounts(counts)),
    );
  });
});

it('gives ten times the value for V = 0.1', () => {
  checkProperty(counts => {
    const { branch, mantissa, exponent } = calculateFromCounts(counts);
    fc.pre(branch !== 'repeat');

    expect(calculateFromCounts(counts, { volumeMl: 0.1 })).toMatchObject({
      mantissa,
      exponent: exponent + 1,
    });
  });
});

it('gives a repeat or a positive, finite value', () => {
  checkProperty(counts => {
    const { branch, value } = calculateFromCounts(counts);

    expect(branch === 'repeat' || (value > 0 && value < Infinity)).toBe(true);
  });
});

it('never gives less-than for a series with a colony or a TNTC plate', () => {
  checkProperty(counts => {
    fc.pre(counts.flat().some(plate => plate !== 0 && plate !== 'spreader'));

    expect(calculateFromCounts(counts).branch).not.toBe('less-than');
  });
});

it('prints a formula that evaluates to the value', () => {
  checkProperty(counts => {
    const { branch, steps, value } = calculateFromCounts(counts);
    fc.pre(branch !== 'repeat');
    const { formula } = steps.find(step => step.kind === 'calculation');

    const evaluated = new Function(`return ${formula.replaceAll('×', '*')}`)();

    expect(evaluated / value).toBeCloseTo(1, 9);
  });
});

it('prints no NaN or undefined in a derivation', () => {
  checkProperty(counts => {
    expect(JSON.stringify(calculateFromCounts(counts))).not.toMatch(
      /NaN|undefined|Infinity/,
    );
  });
});
