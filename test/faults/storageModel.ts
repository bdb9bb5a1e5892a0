/**
 * The values that storage may hold for each key: the last acknowledged one, or
 * any issued after it. The value of a missing record is undefined.
 */
export const createStorageModel = initialValues => {
  const versionsByKey = new Map(
    [...initialValues].map(([key, value]) => [key, [{ value }]]),
  );

  const getVersions = key => {
    if (!versionsByKey.has(key)) {
      versionsByKey.set(key, [{ value: undefined }]);
    }
    return versionsByKey.get(key);
  };

  return {
    listKeys: () => [...versionsByKey.keys()],

    listAllowedValues: key => getVersions(key).map(version => version.value),

    /** Records `values` by key. `write` resolves to whether they were acknowledged. */
    trackWrite: async (values, write) => {
      const issued = Object.entries(values).map(([key, value]) => ({
        key,
        value,
      }));
      issued.forEach(version => getVersions(version.key).push(version));
      if (await write) {
        for (const version of issued) {
          const versions = getVersions(version.key);
          versions.splice(0, Math.max(0, versions.indexOf(version)));
        }
      }
    },
  };
};

const describeReading = ({ rawCount, photoPath }) => `${rawCount} ${photoPath}`;

export const getPlateValues = ({ sampleId, plateId, reading }) => ({
  [`${sampleId} plate ${plateId}`]: reading && describeReading(reading),
});

export const getDraftValues = ({ sampleId, plateId, reading }) => ({
  [`${sampleId} draft ${plateId}`]: reading && describeReading(reading),
});

export const getNameValues = (sampleId, name) => ({
  [`${sampleId} name`]: name,
});

export const getSampleValues = ({ id, name, dilutions }) =>
  Object.assign(
    getNameValues(id, name),
    ...dilutions
      .flatMap(({ plates }) => plates)
      .map(plate =>
        getPlateValues({ sampleId: id, plateId: plate.id, reading: plate }),
      ),
  );
