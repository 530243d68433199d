export const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const decodeLatin1 = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes);

export const encodeLatin1 = (text: string): number[] =>
  Array.from(text, character => character.charCodeAt(0));
