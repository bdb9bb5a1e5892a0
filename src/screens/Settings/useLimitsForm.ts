import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import {
  createLimitFields,
  type LimitFields,
  validateLimitFields,
} from '@/domain/limitFields';
import {
  areLimitsEqual,
  formatLimits,
  getProportionalConfUpper,
  type Limits,
} from '@/domain/limits';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { changeSettings } from '@/store/thunks/settings';
import { parseWholeNumber } from '@/utils/parseNumber';

type LimitsFormState = {
  fields: LimitFields;
  errors: Partial<LimitFields>;
  /** Null while a field is invalid. */
  limits: Limits | null;
  isUnchanged: boolean;
  wasSaved: boolean;
  /** A `confUpper` in proportion to an edited `upper`, unless the field has it. */
  offeredConfUpper: number | null;
  changeField: (name: keyof Limits, text: string) => void;
  saveLimits: (limits: Limits) => void;
};

export const useLimitsForm = (): LimitsFormState => {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const dispatch = useAppDispatch();
  const savedLimits = useAppSelector(selectSettings).limits;
  const [edits, setEdits] = useState<Partial<LimitFields>>({});
  const [wasSaved, setWasSaved] = useState(false);
  const fields = { ...createLimitFields(savedLimits), ...edits };
  const { value: limits, errors } = validateLimitFields(fields);
  const isUnchanged = limits !== null && areLimitsEqual(limits, savedLimits);

  const changeField = (name: keyof Limits, text: string): void =>
    setEdits(current => ({ ...current, [name]: text }));

  const saveLimits = (newLimits: Limits): void => {
    void dispatch(changeSettings({ limits: newLimits }));
    setEdits({});
    setWasSaved(true);
    Keyboard.dismiss();
  };

  const confirmUnsavedLimits = useEffectEvent(async () => {
    if (isUnchanged) {
      return;
    }
    const confirmedLimits = await showDialog({
      title: limits ? 'Save the new limits?' : "The new limits aren't valid",
      message: `Until they are saved, new samples get ${formatLimits(savedLimits)}.`,
      actions: limits ? [{ label: 'Save limits', value: limits }] : [],
      cancelLabel: limits ? 'Not now' : 'OK',
    });
    if (confirmedLimits) {
      saveLimits(confirmedLimits);
    }
  });
  useEffect(
    () => navigation.addListener('blur', () => void confirmUnsavedLimits()),
    [navigation],
  );

  const getOfferedConfUpper = (): number | null => {
    const upper = parseWholeNumber(fields.upper) ?? savedLimits.upper;
    if (upper === savedLimits.upper || errors.lower || errors.upper) {
      return null;
    }
    const confUpper = getProportionalConfUpper(upper);
    return confUpper === parseWholeNumber(fields.confUpper) ? null : confUpper;
  };

  return {
    fields,
    errors,
    limits,
    isUnchanged,
    wasSaved,
    offeredConfUpper: getOfferedConfUpper(),
    changeField,
    saveLimits,
  };
};
