import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { TOOLBAR_HEIGHT_DP } from '@/screens/PlateCounter/PhotoToolbar';

import { matchPlate, pressButtons, renderSample } from './app';
import { buildMarkedReading, buildPhoto, buildSample } from './builders/sample';
import { createFakeServices, createPhotoUri } from './fakes/services';

/** The square photo fills a view of this side, so a tap at 100 is at 0.25. */
const VIEW_SIDE_DP = 400;

/** Renders the counter of the first of two plates. `value` is its saved count. */
export const renderCounter = async (
  value = null,
  services = createFakeServices(),
) => {
  await renderSample(buildSample([[value, null]]), services);
  await pressButtons(matchPlate(-2, 1));
  return services;
};

export const layoutPhoto = async () => {
  fireEvent(await screen.findByTestId('photo-area'), 'layout', {
    nativeEvent: {
      layout: { width: VIEW_SIDE_DP, height: VIEW_SIDE_DP + TOOLBAR_HEIGHT_DP },
    },
  });
  await screen.findByRole('img', { name: 'Plate photo' });
};

/** Renders the counter of a plate that was saved with a photo and `marks`. */
export const renderPhotoCounter = async (marks = [], fields = {}) => {
  const services = createFakeServices();
  await services.fileStore.copyIn(createPhotoUri(), buildPhoto().photoPath);
  await renderCounter(buildMarkedReading(marks, fields), services);
  await layoutPhoto();
  return services;
};

const activateGesture = (testId, x, y) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.ACTIVE, x, y },
    ]),
  );

export const tapPhoto = (x, y) => activateGesture('mark-tap', x, y);

export const longPressPhoto = (x, y) =>
  activateGesture('mark-long-press', x, y);
