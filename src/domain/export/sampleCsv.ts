import Papa from 'papaparse';

import {
  formatLog10,
  formatOutcome,
  formatUnit,
  getReportedValue,
  getRuleName,
} from '@/domain/counting/resultText';
import { formatPowerOfTen } from '@/domain/notation';
import { formatPlateCounts } from '@/domain/plate/plateText';
import type { SampleSummary } from '@/domain/sample/sample';
import { formatAnalysts, listAssistedCounts } from '@/domain/sample/sampleText';
import { formatSortableTime } from '@/utils/dates';

type Cell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Text that a spreadsheet would run as a formula or convert to a value. */
const CONVERTIBLE_PATTERNS = [
  /^[=+\-@\t\r]/,
  /^[\d\s.,:/%()$€£-]+(e[+-]?\d+|[ap]m)?$/i,
  /^(true|false)$/i,
  /^(?=.*\d)[\d\s./-]*(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)[\d\s,./-]*$/i,
];

/** A leading apostrophe keeps the analyst's `text` as text in a spreadsheet. */
const escapeText = (text: string): string =>
  CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text)) ? `'${text}` : text;

const COLUMNS: Record<string, (sample: SampleSummary) => Cell> = {
  Name: sample => escapeText(sample.name),
  Test: sample => escapeText(sample.testName),
  Date: sample => formatSortableTime(sample.createdAt),
  Status: sample => sample.status,
  Result: sample => formatOutcome(sample.result, sample.unit),
  Value: sample => getReportedValue(sample.result),
  Unit: sample => formatUnit(sample.unit),
  Log10: sample => formatLog10(sample.result),
  Estimated: sample => (sample.result?.estimated ? 'yes' : 'no'),
  Rule: ({ result }) => result && getRuleName(result),
  'Kept dilutions': ({ dilutions, result }) =>
    dilutions
      .filter(({ id }) => result?.keptDilutionIds.includes(id))
      .map(({ exponent }) => formatPowerOfTen(exponent))
      .join(', '),
  'Volume (mL)': sample => sample.volumeMl,
  'Lower limit': sample => sample.limitsSnapshot.lower,
  'Upper limit': sample => sample.limitsSnapshot.upper,
  'Lower confidence limit': sample => sample.limitsSnapshot.confLower,
  'Upper confidence limit': sample => sample.limitsSnapshot.confUpper,
  'Plate counts': ({ dilutions }) =>
    dilutions
      .map(
        ({ exponent, plates }) =>
          `${formatPowerOfTen(exponent)}: ${formatPlateCounts(plates)}`,
      )
      .join(' | '),
  'Assisted counts': sample => listAssistedCounts(sample).join(' | '),
  Warnings: ({ result }) =>
    result && result.warnings.map(({ message }) => message).join(' '),
  Analyst: sample => escapeText(formatAnalysts(sample)),
  'Checked by': ({ review }) => review && escapeText(review.initials),
  'Checked at': ({ review }) => review && formatSortableTime(review.time),
  Note: sample => escapeText(sample.note),
};

/** Quotes every cell, so a spreadsheet that splits at semicolons keeps it whole. */
const formatLines = (rows: Cell[][]): string =>
  Papa.unparse(rows, { quotes: true, newline: LINE_END }) + LINE_END;

/** The start of the file. */
export const formatCsvHeader = (): string =>
  BYTE_ORDER_MARK + formatLines([Object.keys(COLUMNS)]);

/** One row per sample, to append to the header or to earlier rows. */
export const formatCsvRows = (samples: SampleSummary[]): string => {
  const getters = Object.values(COLUMNS);
  return formatLines(
    samples.map(sample => getters.map(getCell => getCell(sample))),
  );
};
