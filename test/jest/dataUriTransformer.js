const { readFileSync } = require('node:fs');

/** Exports a binary asset as a data URI, which Skia's `loadData` can fetch. */
module.exports = {
  process: (_source, filePath) => {
    const base64 = readFileSync(filePath, 'base64');
    return {
      code: `module.exports = 'data:application/octet-stream;base64,${base64}';`,
    };
  },
};
