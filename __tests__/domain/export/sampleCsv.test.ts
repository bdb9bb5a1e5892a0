import Papa from 'papaparse';

import { formatCsvHeader, formatCsvRows } from '@/domain/export/sampleCsv';
import { applyReview } from '@/domain/sample/edits';

import {
  ATTRIBUTION,
  buildSample,
  WEIGHTED_COUNTS,
} from '../../../test/builders/sample';

const exportRow = sample =>
  Papa.parse(formatCsvHeader() + formatCsvRows([sample]), {
    header: true,
    skipEmptyLines: true,
  }).data[0];

it('writes every column of a reported sample', () => {
  const assistance = { suggestedCount: 44, addedCount: 1, removedCount: 3 };
  const sample = buildSample(
    [
      [{ rawCount: 42, sector: 4, assistance }, 215],
      [14, 25],
    ],
    { testName: 'Aerobic count', note: 'Tank 4' },
  );

  expect(
    exportRow(applyReview(sample, { ...ATTRIBUTION, initials: 'JT' })),
  ).toEqual({
    Name: 'Raw milk',
    Test: 'Aerobic count',
    Date: '2027-01-08 10:00',
    Status: 'reported',
    Result: '1.9 × 10⁴ CFU/mL',
    Value: '19000',
    Unit: 'CFU/mL',
    Log10: '4.28',
    Estimated: 'no',
    Rule: 'Weighted mean',
    'Kept dilutions': '10⁻², 10⁻³',
    'Volume (mL)': '1',
    'Lower limit': '10',
    'Upper limit': '300',
    'Lower confidence limit': '8',
    'Upper confidence limit': '334',
    'Plate counts': '10⁻²: 42 × 4 = 168, 215 | 10⁻³: 14, 25',
    'Assisted counts': '10⁻² · Plate 1: 44 suggested, 1 added, 3 removed',
    Warnings: '',
    Analyst: 'MK',
    'Checked by': 'JT',
    'Checked at': '2027-01-08 10:00',
    Note: 'Tank 4',
  });
});

it.each([
  [0, '< 1.0 × 10² CFU/mL'],
  ['tntc', 'Repeat the test'],
  [null, 'Incomplete'],
])('leaves the numeric cells empty for a plate of %s', (count, expected) => {
  expect(exportRow(buildSample([[count]]))).toMatchObject({
    Result: expected,
    Value: '',
    Log10: '',
  });
});

it('writes the warnings', () => {
  expect(exportRow(buildSample([[168, 21]])).Warnings).toMatch(
    /10⁻² \(168, 21\)/,
  );
});

it('starts with a byte order mark', () => {
  expect(formatCsvHeader()).toMatch(/^\ufeff"Name"/);
});

it.each([
  'Milk, "raw"',
  'Crème fraîche',
  'First line\nSecond line',
  'Mayonnaise 2',
])('round-trips %j', note => {
  expect(exportRow(buildSample(WEIGHTED_COUNTS, { note })).Note).toBe(note);
});

it.each([
  '=1+1',
  '-18 freezer',
  '+4 store',
  '@line',
  '0107',
  '1-2',
  '12E3',
  'Mar 1',
  'TRUE',
])('escapes %j as text', text => {
  const row = exportRow(
    buildSample(WEIGHTED_COUNTS, { name: text, testName: text, note: text }),
  );

  expect([row.Name, row.Test, row.Note]).toEqual(Array(3).fill(`'${text}`));
});
