export const FAULT_LABELS = {
  cameraDenied: 'Deny the camera',
  storageFull: 'Fill the storage (files)',
  writesFail: 'Fail record writes',
  readsFail: 'Fail the list load',
};

export type Fault = keyof typeof FAULT_LABELS;

export const isFaultActive = (fault: Fault): boolean =>
  sessionStorage.getItem(fault) === 'true';

/** The fault stays active across reloads, until the tab closes. */
export const setFault = (fault: Fault, isActive: boolean): void =>
  sessionStorage.setItem(fault, String(isActive));

export const throwIfActive = (fault: Fault): void => {
  if (isFaultActive(fault)) {
    throw new Error(`The fault ${fault} is active`);
  }
};
