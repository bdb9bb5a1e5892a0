// Behaves as @dr.pogodin/react-native-fs does on the stricter platform.

export const files = new Map();
const directories = new Set();

const getParent = path => path.slice(0, path.lastIndexOf('/'));

const throwUnless = (condition, path) => {
  if (!condition) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
};

export const DocumentDirectoryPath = '/App Data/Documents';
export const CachesDirectoryPath = '/App Data/Caches';
export const LibraryDirectoryPath = '/App Data/Library';
export const TemporaryDirectoryPath = '/App Data/tmp';

export const getFSInfo = jest.fn(async () => ({ freeSpace: 1e10 }));

export const mkdir = jest.fn(async path => {
  for (let directory = path; directory; directory = getParent(directory)) {
    directories.add(directory);
  }
});

export const exists = async path => files.has(path) || directories.has(path);

export const writeFile = jest.fn(async (path, content) => {
  throwUnless(directories.has(getParent(path)), path);
  files.set(path, content);
});

/** Strips "file://" without decoding the rest. */
export const copyFile = async (source, path) => {
  const sourcePath = source.replace('file://', '');
  throwUnless(files.has(sourcePath), sourcePath);
  await writeFile(path, files.get(sourcePath));
};

/** Rejects for a missing path, and removes a directory recursively. */
export const unlink = async path => {
  throwUnless(await exists(path), path);
  for (const filePath of files.keys()) {
    if (`${filePath}/`.startsWith(`${path}/`)) {
      files.delete(filePath);
    }
  }
};

export const readDir = async directory => {
  throwUnless(directories.has(directory), directory);
  return [...files.keys()]
    .filter(path => getParent(path) === directory)
    .map(path => ({ path, name: path.slice(directory.length + 1) }));
};

export const readdir = async directory =>
  (await readDir(directory)).map(({ name }) => name);

export const resetFileSystem = () => {
  files.clear();
  directories.clear();
  directories.add(TemporaryDirectoryPath);
};
