export interface Message {
  id: string;
  /** English, in ICU message syntax. */
  defaultMessage: string;
}

export type MessageValues = Record<string, string | number>;

/** Returns a react-intl descriptor for each English text, with the id `<scope>.<key>`. */
export const createMessages = <Key extends string>(
  scope: string,
  texts: Record<Key, string>,
): Record<Key, Message> =>
  Object.fromEntries(
    Object.entries<string>(texts).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Record<Key, Message>;
