// The result of subscribing to any event source.

export type Unsubscribe = () => void;
