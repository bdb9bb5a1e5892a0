import { StyleSheet } from 'react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout';
import { TextButton } from '@/components/TextButton';
import { getPlateFlag } from '@/domain/plate/plate';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';

import type { Marking } from './useMarking';
import type { ReadingEditor } from './useReadingEditor';

export const TOOLBAR_HEIGHT_DP = 60;

type PhotoToolbarProps = {
  editor: ReadingEditor;
  marking: Marking;
  onAdjustOutline: () => void;
  onFindColonies: () => void;
};

const createStyles = ({ colors, contentColumn, radius, spacing }: Theme) =>
  StyleSheet.create({
    toolbar: {
      ...contentColumn,
      height: TOOLBAR_HEIGHT_DP,
      columnGap: 6,
      paddingHorizontal: spacing.md,
    },
    spread: { justifyContent: 'space-between' },
    findButton: {
      marginLeft: 'auto',
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
  });

export const PhotoToolbar = ({
  editor,
  marking,
  onAdjustOutline,
  onFindColonies,
}: PhotoToolbarProps): ReactNode => {
  const styles = useStyles(createStyles);
  const { isNarrow } = useBreakpoints();
  const { areMarksHidden } = marking;
  const isFlagged = getPlateFlag(editor.reading) !== null;
  const findProps = {
    label: 'Find colonies',
    icon: ScanSearch,
    disabled: isFlagged,
    onPress: onFindColonies,
  };
  return (
    <Row style={[styles.toolbar, isNarrow && styles.spread]}>
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={isFlagged || !editor.canUndo}
        onPress={editor.undoMarkEdit}
      />
      <IconButton
        label={areMarksHidden ? 'Show marks' : 'Hide marks'}
        icon={areMarksHidden ? EyeOff : Eye}
        isActive={areMarksHidden}
        onPress={marking.toggleMarks}
      />
      <IconButton
        label="Adjust dish outline"
        icon={CircleDashed}
        onPress={onAdjustOutline}
      />
      <IconButton
        label="Clear marks"
        icon={Eraser}
        disabled={isFlagged || editor.reading.marks.length === 0}
        onPress={marking.clearAllMarks}
      />
      {isNarrow ? (
        <IconButton {...findProps} isActive />
      ) : (
        <TextButton {...findProps} style={styles.findButton} />
      )}
    </Row>
  );
};
