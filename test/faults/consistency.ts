import {listKeys, listPaths, readJsonFile} from '../support/mediaDevice';

const toSortedSet = values => [...new Set(values)].sort();

/** Asserts that the records, the state and the files agree. Both volumes must be mounted. */
export const expectConsistentLibrary = (device, app) => {
  const items = app.getItems();
  const copiedPaths = device.deviceGallery.copiedPaths;

  expect(app.getJobs()).toEqual([]);
  expect([...listKeys(device, 'job:'), ...listKeys(device, 'orphan:')]).toEqual(
    [],
  );
  expect(listKeys(device, 'media:').sort()).toEqual(
    items.map(item => `media:${item.id}`).sort(),
  );
  expect([
    ...listPaths(device, '/internal'),
    ...listPaths(device, '/sd'),
  ]).toEqual(
    toSortedSet(
      items.flatMap(item => [
        app.getPath(item),
        `/internal/${item.thumbUri}`,
        ...(item.sourceImageUri ? [`/internal/${item.sourceImageUri}`] : []),
      ]),
    ),
  );
  for (const item of items) {
    const path = app.getPath(item);
    expect(() => readJsonFile(device, path)).not.toThrow();
    expect(device.fileStorage.files.get(path)).toHaveLength(item.sizeBytes);
  }
  expect([...copiedPaths].sort()).toEqual(toSortedSet(copiedPaths));
};
