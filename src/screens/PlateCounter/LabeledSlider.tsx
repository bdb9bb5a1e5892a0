import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { JustifiedRow } from '@/components/layout';
import type { ControlRange } from '@/domain/detection/filterCandidates';
import { useTheme } from '@/hooks/useTheme';

type LabeledSliderProps = {
  label: string;
  value: number;
  valueText: string;
  range: ControlRange;
  onChange: (value: number) => void;
};

const styles = StyleSheet.create({ slider: { height: 44 } });

export const LabeledSlider = ({
  label,
  value,
  valueText,
  range,
  onChange,
}: LabeledSliderProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <View>
      <JustifiedRow accessible>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="label" isTabular>
          {valueText}
        </AppText>
      </JustifiedRow>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.accent}
        onValueChange={onChange}
        style={styles.slider}
      />
    </View>
  );
};
