/** Returns undefined for invalid JSON, so that one corrupt value leaves the others readable. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};
