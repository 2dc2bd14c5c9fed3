import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}

export const [ToastStoreContext, useToastStore] =
  createRequiredContext<StoreApi<ToastState>>('ToastStoreContext');

export function useShowToast(): ToastState['showToast'] {
  return useToastStore().getState().showToast;
}
