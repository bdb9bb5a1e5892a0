import { useRef, useState } from 'react';

type LatestState<T> = [
  state: T,
  setState: (state: T) => void,
  getState: () => T,
];

/**
 * `useState` with a getter for event handlers. Two taps can arrive between
 * renders, and the second must build on the first.
 */
export const useLatestState = <T>(createState: () => T): LatestState<T> => {
  const [state, setState] = useState(createState);
  const latest = useRef(state);

  const setLatestState = (newState: T): void => {
    latest.current = newState;
    setState(newState);
  };

  return [state, setLatestState, () => latest.current];
};
