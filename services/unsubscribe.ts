/** Removes the listener that a `subscribe…` function added. */
export type Unsubscribe = () => void;
