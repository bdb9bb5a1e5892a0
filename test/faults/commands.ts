import { getPlateReading } from '@/domain/plate/plate';
import {
  attachPhoto,
  detachPhoto,
  setTypedCount,
} from '@/domain/plate/readingEdits';
import { listPlates, listPlatesOutside } from '@/domain/sample/plates';
import { getSampleSetup } from '@/domain/sample/setup';
import { importPhoto } from '@/services/photos/importPhoto';
import {
  selectDrafts,
  selectOpenSample,
  selectSummaries,
} from '@/store/selectors';
import * as thunks from '@/store/thunks/samples';
import { retryLoad } from '@/store/thunks/startup';
import { retryFailedWrites } from '@/store/thunks/writes';

import { buildSample } from '../builders/sample';
import {
  getDraftValues,
  getNameValues,
  getPlateValues,
  getSampleValues,
} from './storageModel';

// Each command is something that the analyst can do. `choice` is a random
// number that selects its sample, plate or count.

const chooseItem = (items, choice) => items[choice % items.length];

const chooseSummary = ({ store }, choice) =>
  chooseItem(selectSummaries(store.getState()), choice);

/** The plate as the counter would open it, or undefined once it is gone. */
const readPlate = ({ store }, sampleId, choice) => {
  const sample = selectOpenSample(store.getState(), sampleId);
  const plate = sample && chooseItem(listPlates(sample), choice >> 4).plate;
  return (
    plate &&
    (selectDrafts(store.getState())[plate.id] ?? {
      sampleId,
      plateId: plate.id,
      reading: getPlateReading(plate),
    })
  );
};

const withOpenSample = command => async (app, choice) => {
  const sampleId = chooseSummary(app, choice)?.id;
  if (sampleId && !selectOpenSample(app.store.getState(), sampleId)) {
    await app.store.dispatch(thunks.openSample(sampleId));
  }
  const sample = selectOpenSample(app.store.getState(), sampleId);
  return sample && command(app, sample, choice);
};

const writeDraft = ({ store, model }, draft, reading) => {
  const edited = { ...draft, reading };
  return model.trackWrite(
    getDraftValues(edited),
    store.dispatch(thunks.saveDraft(edited)),
  );
};

export const COMMANDS = {
  createSample: ({ store, model }) => {
    const sample = buildSample([[null], [null]]);
    return model.trackWrite(
      getSampleValues(sample),
      store.dispatch(thunks.addSample(sample)),
    );
  },

  editSetup: withOpenSample(({ store, model }, sample, choice) => {
    const setup = {
      ...getSampleSetup(sample),
      name: `Sample ${choice}`,
      volumeMl: chooseItem([1, 0.1], choice),
    };
    setup.dilutionCount = Math.min(
      setup.dilutionCount,
      chooseItem([1, 2, 2], choice),
    );
    const removedValues = listPlatesOutside(sample, setup)
      .map(({ id }) => ({ sampleId: sample.id, plateId: id }))
      .flatMap(ids => [getPlateValues(ids), getDraftValues(ids)]);
    return model.trackWrite(
      Object.assign(getNameValues(sample.id, setup.name), ...removedValues),
      store.dispatch(thunks.changeSetup(sample.id, setup)),
    );
  }),

  typeCount: withOpenSample((app, sample, choice) => {
    const draft = readPlate(app, sample.id, choice);
    return writeDraft(app, draft, setTypedCount(draft.reading, choice % 400));
  }),

  attachPhoto: withOpenSample(async (app, sample, choice) => {
    const { photo } = await importPhoto(app.fileStore, sample.id, 'data:,AAAA');
    const draft = readPlate(app, sample.id, choice);
    return (
      photo &&
      draft &&
      writeDraft(app, draft, attachPhoto(draft.reading, photo))
    );
  }),

  removePhoto: withOpenSample((app, sample, choice) => {
    const draft = readPlate(app, sample.id, choice);
    return writeDraft(app, draft, detachPhoto(draft.reading));
  }),

  savePlate: withOpenSample((app, sample, choice) => {
    const draft = readPlate(app, sample.id, choice);
    return app.model.trackWrite(
      {
        ...getPlateValues(draft),
        ...getDraftValues({ ...draft, reading: undefined }),
      },
      app.store.dispatch(thunks.savePlate(draft)),
    );
  }),

  discardDraft: withOpenSample((app, sample, choice) => {
    const { sampleId, plateId } = readPlate(app, sample.id, choice);
    return app.model.trackWrite(
      getDraftValues({ sampleId, plateId }),
      app.store.dispatch(thunks.discardDraft(sampleId, plateId)),
    );
  }),

  deleteSample: async (app, choice) => {
    const sampleId = chooseSummary(app, choice)?.id;
    if (sampleId) {
      const keys = app.model.listKeys().filter(key => key.startsWith(sampleId));
      await app.model.trackWrite(
        Object.fromEntries(keys.map(key => [key, undefined])),
        app.store.dispatch(thunks.deleteSample(sampleId)),
      );
    }
  },

  retryFailures: ({ store }) =>
    store.dispatch(
      store.getState().samples.loadStatus === 'failed'
        ? retryLoad()
        : retryFailedWrites(),
    ),
};
