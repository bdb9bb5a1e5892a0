import { StyleSheet } from 'react-native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon } from '@/components/Icon';
import {
  type ChoiceOption,
  SegmentedControl,
} from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import {
  type PlateFlag,
  type Sector,
  setPlateFlag,
} from '@/domain/plate/plate';
import { FLAG_NAMES } from '@/domain/plate/plateText';
import { changeRegion } from '@/domain/plate/readingEdits';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import type { ReadingEditor } from './useReadingEditor';

const SECTOR_OPTIONS: ChoiceOption<Sector>[] = [
  { value: 1, label: 'Whole', spokenLabel: 'Whole plate' },
  { value: 2, label: '½', spokenLabel: 'Half' },
  { value: 4, label: '¼', spokenLabel: 'Quarter' },
  { value: 8, label: '⅛', spokenLabel: 'Eighth' },
];

const createStyles = ({ colors, radius, size, spacing }: Theme) =>
  StyleSheet.create({
    flag: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: size.touchTarget,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.inset,
    },
    checkedFlag: {
      borderColor: colors.warning,
      backgroundColor: colors.warningTint,
    },
    flagLabel: { flexShrink: 1 },
  });

/** The sector selector and the two flags. */
export const CountOptions = ({
  editor,
}: {
  editor: ReadingEditor;
}): ReactNode => {
  const styles = useStyles(createStyles);
  const { reading, editReading } = editor;

  const renderFlag = (flag: PlateFlag): ReactNode => {
    const isChecked = reading[flag];
    const color = isChecked ? 'warning' : 'text';
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() =>
          editReading(current => setPlateFlag(current, isChecked ? null : flag))
        }
        style={[styles.flag, isChecked && styles.checkedFlag]}
      >
        <Icon
          glyph={isChecked ? SquareCheck : Square}
          color={color}
          size={18}
        />
        <AppText variant="label" color={color} style={styles.flagLabel}>
          {FLAG_NAMES[flag]}
        </AppText>
      </Touchable>
    );
  };

  return (
    <>
      <SegmentedControl
        label="Counted sector"
        options={SECTOR_OPTIONS}
        value={reading.sector}
        onChange={sector =>
          editReading(current => changeRegion(current, { sector }))
        }
      />
      <ButtonRow>
        {renderFlag('tntc')}
        {renderFlag('spreader')}
      </ButtonRow>
    </>
  );
};
