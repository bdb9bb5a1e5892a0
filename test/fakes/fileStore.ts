/** `files` maps each path to its bytes. `copyIn` accepts data URIs. */
export const createFakeFileStore = () => {
  const files = new Map();
  const writeBase64 = async (path, base64) =>
    void files.set(path, Buffer.from(base64, 'base64'));
  return {
    files,
    writeBase64,
    copyIn: (sourceUri, path) => writeBase64(path, sourceUri.split(',')[1]),
    exists: async path => files.has(path),
    remove: async path => void files.delete(path),
    list: async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    getUri: path =>
      `data:image/jpeg;base64,${files.get(path)?.toString('base64') ?? ''}`,
  };
};
