import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import {
  adjustDish,
  changeRegion,
  DISH_RADIUS_RANGE,
} from '@/domain/plate/readingEdits';

import { LabeledSlider } from './LabeledSlider';
import { PanelHeading } from './PanelHeading';
import type { ReadingEditor } from './useReadingEditor';

const ROTATION_RANGE_DEGREES = { min: 0, max: 355, step: 5 };

type OutlinePanelProps = { editor: ReadingEditor; onDone: () => void };

export const OutlinePanel = ({
  editor: { reading, editReading },
  onDone,
}: OutlinePanelProps): ReactNode => {
  const dishRadius = reading.dish?.radius ?? 0;
  return (
    <>
      <PanelHeading
        title="Dish outline"
        message="Drag the outline until it follows the rim."
      />
      <LabeledSlider
        label="Size"
        value={dishRadius}
        valueText={`${Math.round(2 * dishRadius * 100)}% of the width`}
        range={DISH_RADIUS_RANGE}
        onChange={radius =>
          editReading(current => adjustDish(current, () => ({ radius })))
        }
      />
      {reading.sector > 1 && (
        <LabeledSlider
          label="Sector rotation"
          value={reading.sectorRotationDegrees}
          valueText={`${reading.sectorRotationDegrees}°`}
          range={ROTATION_RANGE_DEGREES}
          onChange={sectorRotationDegrees =>
            editReading(current =>
              changeRegion(current, { sectorRotationDegrees }),
            )
          }
        />
      )}
      <Button label="Done" onPress={onDone} />
    </>
  );
};
