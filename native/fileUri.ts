export const toFileUri = (path: string): string => `file://${path}`;

export const toFilePath = (pathOrUri: string): string =>
  pathOrUri.replace(/^file:\/\//, '');
