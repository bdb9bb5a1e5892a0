import { createContext, use } from 'react';

export type DialogAction<Value> = {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'danger';
};

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  actions?: DialogAction<Value>[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
};

/** Resolves to the chosen action's `value`, or to undefined on cancel. */
export type ShowDialog = <const Value>(
  request: DialogRequest<Value>,
) => Promise<Value | undefined>;

export const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('useDialog was called outside DialogProvider');
});

export const useDialog = (): ShowDialog => use(DialogContext);
