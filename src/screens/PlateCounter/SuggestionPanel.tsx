import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ProgressBar } from '@/components/ProgressBar';
import {
  MIN_DIAMETER_RANGE_MM,
  SENSITIVITY_RANGE,
} from '@/domain/detection/filterCandidates';
import type { DeclineReason } from '@/domain/detection/readability';
import { MAX_MARK_COUNT } from '@/domain/plate/plate';

import { LabeledSlider } from './LabeledSlider';
import { PanelHeading } from './PanelHeading';
import type { ColonySearch } from './useColonySearch';
import { MARK_LIMIT_MESSAGE } from './useMarking';

const DECLINE_MESSAGES: Record<DeclineReason, string> = {
  'dish-too-small':
    'The dish is too small in this photo. Take a closer one, or check the dish outline.',
  'too-dark':
    'The photo is too dark. Take another with more light, or count by hand.',
  overexposed:
    'The photo is too bright. Take another with less light, or count by hand.',
};

type SuggestionPanelProps = {
  search: ColonySearch;
  markCount: number;
};

const SuggestionControls = ({
  search,
  markCount,
}: SuggestionPanelProps): ReactNode => {
  const { filter, changeFilter } = search;
  const count = search.suggestions.length;
  const exceedsLimit = markCount + count > MAX_MARK_COUNT;
  return (
    <>
      {count === 0 ? (
        <PanelHeading
          title="Nothing to suggest"
          message="This is not a count of zero. Check the plate."
        />
      ) : (
        <PanelHeading
          title={`${count} suggested`}
          message={
            exceedsLimit
              ? MARK_LIMIT_MESSAGE
              : 'Nothing counts until you accept.'
          }
        />
      )}
      <LabeledSlider
        label="Sensitivity"
        value={filter.sensitivity}
        valueText={`${Math.round(filter.sensitivity * 100)}%`}
        range={SENSITIVITY_RANGE}
        onChange={sensitivity => changeFilter({ sensitivity })}
      />
      <LabeledSlider
        label="Smallest colony"
        value={filter.minDiameterMm}
        valueText={`${filter.minDiameterMm.toFixed(1)} mm`}
        range={MIN_DIAMETER_RANGE_MM}
        onChange={minDiameterMm => changeFilter({ minDiameterMm })}
      />
      <ButtonRow>
        <Button label="Cancel" variant="inset" onPress={search.endSearch} />
        <Button
          label={count > 0 ? `Accept ${count}` : 'Accept'}
          disabled={count === 0 || exceedsLimit}
          onPress={search.acceptSuggestions}
        />
      </ButtonRow>
    </>
  );
};

export const SuggestionPanel = (props: SuggestionPanelProps): ReactNode => {
  const { state, endSearch } = props.search;
  switch (state.status) {
    case 'idle':
      return null;
    case 'candidates':
      return <SuggestionControls {...props} />;
    case 'running':
      return (
        <>
          <PanelHeading
            title="Finding colonies…"
            message="The photo stays on this phone."
          />
          <ProgressBar label="Finding colonies" progress={state.progress} />
          <Button label="Cancel" variant="inset" onPress={endSearch} />
        </>
      );
    case 'declined':
    case 'failed':
      return (
        <>
          <PanelHeading
            title="Couldn't find colonies"
            message={
              state.status === 'declined'
                ? DECLINE_MESSAGES[state.reason]
                : 'The search failed. Your marks are unchanged, and counting by hand still works.'
            }
          />
          <Button label="Count by hand" onPress={endSearch} />
        </>
      );
  }
};
