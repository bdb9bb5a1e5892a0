import {
  ANALYST_REMINDER,
  describeOutcome,
  formatReportedFigure,
  formatUnit,
  getRuleName,
  INCOMPLETE_LABEL,
  REPEAT_LABEL,
  REPEAT_TEXTS,
} from '@/domain/counting/resultText';
import type { Step } from '@/domain/counting/types';
import { formatConfidenceLimits, formatCountableLimits } from '@/domain/limits';
import { describePowerOfTen } from '@/domain/notation';
import type { PlateCount } from '@/domain/plate/plate';
import { describePlateCount } from '@/domain/plate/plateText';
import { formatPlateProgress } from '@/domain/sample/plates';
import type { Sample, SampleStatus } from '@/domain/sample/sample';
import {
  formatAnalysts,
  formatAttribution,
  listAssistedCounts,
} from '@/domain/sample/sampleText';
import { formatDate } from '@/utils/dates';
import { joinWithDots } from '@/utils/text';

export type ReportRow = {
  exponent: number;
  plates: PlateCount[];
  decision: string;
  isKept: boolean;
};

export type ReportField = { label: string; text: string };

/** Everything that the report card says, without its layout. */
export type ReportContent = {
  name: string;
  testName: string;
  date: string;
  status: SampleStatus;
  headline: string;
  subline: string;
  spokenResult: string;
  rows: ReportRow[];
  details: ReportField[];
  warnings: string[];
  remarks: ReportField[];
  reminder: string;
};

const getResultLines = (
  sample: Sample,
): Pick<ReportContent, 'headline' | 'subline'> => {
  const { result } = sample;
  if (!result) {
    const subline = `No result yet: ${formatPlateProgress(sample)} read`;
    return { headline: INCOMPLETE_LABEL, subline };
  }
  if (result.branch === 'repeat') {
    const subline = REPEAT_TEXTS[result.repeatReason].explanation;
    return { headline: REPEAT_LABEL, subline };
  }
  return {
    headline: formatReportedFigure(result),
    subline: joinWithDots(
      formatUnit(sample.unit),
      result.estimated && 'Estimated',
    ),
  };
};

const describeStepField = (step: Step): ReportField[] => {
  switch (step.kind) {
    case 'confidence':
      return [{ label: 'Confidence check', text: step.formula }];
    case 'calculation':
      return [
        { label: 'Calculation', text: `${step.formula} = ${step.outcome}` },
      ];
    case 'selection':
    case 'rounding':
    case 'repeat':
      return [];
  }
};

const listDetails = (sample: Sample): ReportField[] => {
  const { result, review, limitsSnapshot } = sample;
  return [
    {
      label: 'Rule',
      text: result
        ? `${getRuleName(result)}, based on ISO 7218`
        : 'Not applied yet',
    },
    ...(result?.steps.flatMap(describeStepField) ?? []),
    { label: 'Countable limits', text: formatCountableLimits(limitsSnapshot) },
    {
      label: 'Confidence limits',
      text: formatConfidenceLimits(limitsSnapshot),
    },
    { label: 'Volume per plate', text: `${sample.volumeMl} mL` },
    { label: 'Counted by', text: formatAnalysts(sample) },
    {
      label: 'Checked by',
      text: review ? formatAttribution(review) : 'Not checked',
    },
  ];
};

const hasText = (field: ReportField): boolean => field.text !== '';

export const buildReportContent = (sample: Sample): ReportContent => ({
  name: sample.name,
  testName: sample.testName,
  date: formatDate(sample.createdAt),
  status: sample.status,
  ...getResultLines(sample),
  spokenResult: describeOutcome(sample.result, sample.unit),
  rows: sample.dilutions.map(({ exponent, plates }, index) => ({
    exponent,
    plates,
    decision: sample.result?.decisions[index]?.label ?? '',
    isKept: sample.result?.decisions[index]?.isKept ?? false,
  })),
  details: listDetails(sample).filter(hasText),
  warnings: sample.result?.warnings.map(({ message }) => message) ?? [],
  remarks: [
    { label: 'Assisted counts', text: listAssistedCounts(sample).join('\n') },
    { label: 'Note', text: sample.note },
  ].filter(hasText),
  reminder: ANALYST_REMINDER,
});

const describeRow = ({ exponent, plates, decision }: ReportRow): string =>
  `${describePowerOfTen(exponent)}: ${plates.map(describePlateCount).join(', ')}. ${decision}`;

/** The whole card for a screen reader, one line per item. */
export const describeReport = (content: ReportContent): string =>
  [
    'Plate count report',
    content.name,
    content.testName,
    content.date,
    content.spokenResult,
    content.status !== 'reported' && content.subline,
    ...content.rows.map(describeRow),
    ...[...content.details, ...content.remarks].map(
      ({ label, text }) => `${label}: ${text}`,
    ),
    ...content.warnings.map(warning => `Warning: ${warning}`),
    content.reminder,
  ]
    .filter(Boolean)
    .join('\n');
