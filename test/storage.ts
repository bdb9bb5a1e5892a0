/** Joins every batch of `sampleRepository.list`. */
export const listSamples = async sampleRepository => {
  const batches = [];
  await sampleRepository.list(batch => batches.push(batch));
  return {
    summaries: batches.flatMap(batch => batch.summaries),
    drafts: batches.flatMap(batch => batch.drafts),
    unreadableIds: batches.flatMap(batch => batch.unreadableIds),
  };
};

/** Converts a fixture's records to the entries of a key-value store. */
export const serializeFixture = records =>
  Object.fromEntries(
    Object.entries(records).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
