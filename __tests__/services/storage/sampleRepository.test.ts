import { summarizeSample } from '@/domain/sample/sample';
import { getSampleKey } from '@/services/storage/keys';
import { yieldToEventLoop } from '@/utils/async';

import { buildReading, buildSample } from '../../../test/builders/sample';
import { createFakeServices } from '../../../test/fakes/services';
import { listSamples } from '../../../test/storage';

const SAMPLE = buildSample();

const delayNextWrite = keyValueStore => {
  const { setItem } = keyValueStore;
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockImplementationOnce(async (...args) => {
      await yieldToEventLoop();
      await setItem(...args);
    });
};

it('lists summaries newest first, across batches', async () => {
  const { sampleRepository } = createFakeServices();
  const samples = Array.from({ length: 120 }, (_, index) =>
    buildSample([[index]], {
      createdAt: new Date(2027, 0, 1 + index).toISOString(),
    }),
  );
  await Promise.all(samples.map(sampleRepository.save));

  const { summaries } = await listSamples(sampleRepository);

  expect(summaries).toEqual(samples.map(summarizeSample).reverse());
});

it('keeps the later save when the earlier one is slower', async () => {
  const { sampleRepository, keyValueStore } = createFakeServices();
  delayNextWrite(keyValueStore);

  await Promise.all([
    sampleRepository.save(SAMPLE),
    sampleRepository.save({ ...SAMPLE, name: 'Later' }),
  ]);

  expect((await sampleRepository.get(SAMPLE.id)).name).toBe('Later');
});

it('does not revive a deleted sample with a slow or a late save', async () => {
  const { sampleRepository, keyValueStore } = createFakeServices();
  delayNextWrite(keyValueStore);

  await Promise.all([
    sampleRepository.save(SAMPLE),
    sampleRepository.delete(SAMPLE.id),
    sampleRepository.save(SAMPLE),
  ]);

  expect(keyValueStore.values.size).toBe(0);
});

it("deletes a sample's drafts with it", async () => {
  const { sampleRepository, draftRepository } = createFakeServices();
  await draftRepository.save({
    sampleId: SAMPLE.id,
    plateId: 'plate',
    reading: buildReading(5),
  });

  await sampleRepository.delete(SAMPLE.id);

  expect((await listSamples(sampleRepository)).drafts).toEqual([]);
});

it('reads each key singly when a batch fails', async () => {
  const { sampleRepository, keyValueStore } = createFakeServices();
  await sampleRepository.save(SAMPLE);
  jest
    .spyOn(keyValueStore, 'getMany')
    .mockRejectedValue(new Error('Row too big'));

  expect((await listSamples(sampleRepository)).summaries).toHaveLength(1);
});

it('reports a record of a newer version as unreadable', async () => {
  const { sampleRepository } = createFakeServices({
    [getSampleKey(SAMPLE.id)]: JSON.stringify({ ...SAMPLE, schemaVersion: 2 }),
  });

  expect(await listSamples(sampleRepository)).toMatchObject({
    summaries: [],
    unreadableIds: [SAMPLE.id],
  });
});

it('recalculates a stored result that does not match the counts', async () => {
  const { sampleRepository } = createFakeServices();
  await sampleRepository.save({
    ...SAMPLE,
    result: { ...SAMPLE.result, mantissa: 9.9 },
  });

  expect(await sampleRepository.get(SAMPLE.id)).toEqual(SAMPLE);
});
