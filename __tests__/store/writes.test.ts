import { createPhotoPath } from '@/domain/plate/photoPaths';
import { getSampleSetup } from '@/domain/sample/setup';
import { createAppStore } from '@/store/createAppStore';
import {
  addSample,
  changeSetup,
  saveDraft,
  savePlate,
} from '@/store/thunks/samples';
import { startApp } from '@/store/thunks/startup';

import { buildReading, buildSample } from '../../test/builders/sample';
import { createFakeServices } from '../../test/fakes/services';
import { listSamples } from '../../test/storage';

const SAMPLE = buildSample();
const PHOTO_PATH = createPhotoPath(SAMPLE.id, 'photo');
const DRAFT = {
  sampleId: SAMPLE.id,
  plateId: SAMPLE.dilutions[1].plates[0].id,
  reading: buildReading({ rawCount: 15, photoPath: PHOTO_PATH }),
};

describe('a draft with a photo', () => {
  const storeDraft = async () => {
    const services = createFakeServices();
    const { dispatch } = createAppStore(services);
    await services.fileStore.writeBase64(PHOTO_PATH, '');
    await dispatch(addSample(SAMPLE));
    await dispatch(saveDraft(DRAFT));
    return { ...services, dispatch };
  };

  it('stays stored when saving its plate fails', async () => {
    const { dispatch, sampleRepository } = await storeDraft();
    jest.spyOn(sampleRepository, 'save').mockRejectedValue(new Error('ENOSPC'));

    await dispatch(savePlate(DRAFT));

    expect((await listSamples(sampleRepository)).drafts).toEqual([DRAFT]);
  });

  it('is deleted with its plate, photo included', async () => {
    const { dispatch, sampleRepository, fileStore } = await storeDraft();

    await dispatch(
      changeSetup(SAMPLE.id, { ...getSampleSetup(SAMPLE), dilutionCount: 1 }),
    );

    expect([
      (await listSamples(sampleRepository)).drafts,
      await fileStore.list('photos'),
    ]).toEqual([[], []]);
  });
});

describe('at launch, a photo', () => {
  const draftKey = `tenfold:draft:${SAMPLE.id}:${DRAFT.plateId}`;
  const sampleKey = `tenfold:sample:${SAMPLE.id}`;
  const sampleEntry = {
    [sampleKey]: JSON.stringify({ ...SAMPLE, schemaVersion: 1 }),
  };

  it.each([
    ['is removed when its sample is gone', {}, false],
    ['is removed when its sample does not use it', sampleEntry, false],
    [
      'is kept for a draft',
      {
        ...sampleEntry,
        [draftKey]: JSON.stringify({ ...DRAFT, schemaVersion: 1 }),
      },
      true,
    ],
    [
      'is kept for an unreadable draft',
      { ...sampleEntry, [draftKey]: '{' },
      true,
    ],
    ['is kept for an unreadable sample', { [sampleKey]: '{' }, true],
  ])('%s', async (_name, entries, expected) => {
    const services = createFakeServices(entries);
    await services.fileStore.writeBase64(PHOTO_PATH, '');

    await createAppStore(services).dispatch(startApp());

    expect(await services.fileStore.exists(PHOTO_PATH)).toBe(expected);
  });
});
