import { useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  /** Does nothing while an earlier task runs, so a double tap runs one. */
  runTask: (task: () => Promise<void>) => void;
};

export const useExclusiveTask = (): ExclusiveTask => {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isLocked = useRef(false);

  const setLocked = (value: boolean): void => {
    isLocked.current = value;
    setIsRunning(value);
  };

  return {
    isRunning,
    runTask: task => {
      if (!isLocked.current) {
        setLocked(true);
        void task().finally(() => setLocked(false));
      }
    },
  };
};
