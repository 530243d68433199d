/** The react-native-fs module for `jest.mock`. Like Android, it overwrites destinations. */
export const createReactNativeFsMock = () => {
  const paths = new Set();
  return {
    paths,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/tmp',
    exists: async path => paths.has(path),
    mkdir: jest.fn(async path => paths.add(path)),
    readDir: jest.fn(),
    writeFile: jest.fn(),
    copyFile: async (_, destinationPath) => paths.add(destinationPath),
    moveFile: async (sourcePath, destinationPath) => {
      paths.delete(sourcePath);
      paths.add(destinationPath);
    },
    unlink: async path => {
      if (!paths.has(path)) {
        throw new Error('File does not exist');
      }
      [...paths]
        .filter(entry => entry === path || entry.startsWith(`${path}/`))
        .forEach(entry => paths.delete(entry));
    },
  };
};
