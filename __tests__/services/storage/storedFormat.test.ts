import fc from 'fast-check';

import { createFakeServices } from '../../../test/fakes/services';
import VERSION_1 from '../../../test/fixtures/stored-format-1.json';
import { listSamples, serializeFixture } from '../../../test/storage';

// Released data must open in every later release. Never edit a fixture: add the
// next version's beside it, with a migration.

const ENTRIES = serializeFixture(VERSION_1);

const listRecords = kind =>
  Object.keys(VERSION_1)
    .filter(key => key.includes(kind))
    .map(key => ({ ...VERSION_1[key], schemaVersion: undefined }));

describe('version 1', () => {
  const services = createFakeServices(ENTRIES);

  it.each(listRecords('sample'))(
    'opens the sample $name whole',
    async record => {
      expect(await services.sampleRepository.get(record.id)).toEqual(record);
    },
  );

  it('opens the draft whole', async () => {
    expect((await listSamples(services.sampleRepository)).drafts).toEqual(
      listRecords('draft'),
    );
  });

  it('opens the settings whole', async () => {
    expect([await services.settingsRepository.get()]).toEqual(
      listRecords('settings'),
    );
  });
});

describe('a damaged record', () => {
  const [damaged, healthy] = listRecords('sample');
  const key = `tenfold:sample:${damaged.id}`;
  const json = ENTRIES[key];
  const offset = fc.nat(json.length - 1);

  const replaceValue = (targetIndex, replacement) => {
    let index = 0;
    return JSON.stringify(VERSION_1[key], (_name, value) =>
      index++ === targetIndex ? replacement : value,
    );
  };

  it.each([
    ['truncated', offset.map(end => json.slice(0, end))],
    [
      'partly overwritten',
      fc
        .tuple(offset, fc.string())
        .map(
          ([start, text]) =>
            json.slice(0, start) + text + json.slice(start + 1),
        ),
    ],
    [
      'given a wrong value',
      fc.tuple(fc.nat(200), fc.jsonValue()).map(args => replaceValue(...args)),
    ],
  ])(
    'is accounted for, and its neighbour listed, when %s',
    async (_name, damagedJson) => {
      const property = fc.asyncProperty(damagedJson, async value => {
        const { sampleRepository } = createFakeServices({
          ...ENTRIES,
          [key]: value,
        });

        const { summaries, unreadableIds } =
          await listSamples(sampleRepository);

        expect([...summaries.map(({ id }) => id), ...unreadableIds]).toEqual([
          healthy.id,
          damaged.id,
        ]);
        expect(unreadableIds).not.toContain(healthy.id);
      });

      await fc.assert(property, { seed: 7218, numRuns: 500 });
    },
  );
});
