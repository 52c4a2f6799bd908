import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';

const TOAST_DURATION_MS = { success: 3500, error: 7000 };

type ToastTone = keyof typeof TOAST_DURATION_MS;

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackActions {
  /** Also gives haptic feedback. */
  showToast(message: string, tone?: ToastTone): void;
  /** Shows a dialog, and resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface FeedbackState extends FeedbackActions {
  toast: { message: string; tone: ToastTone } | null;
  dialog: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** The mounted feedback hosts. The last one, which is in the topmost modal, draws. */
  hostIds: string[];
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore({
  clock,
  haptics,
}: Pick<PlatformAdapters, 'clock' | 'haptics'>): FeedbackStore {
  let cancelToastTimer: (() => void) | undefined;
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    dialog: null,
    hostIds: [],
    showToast(message, tone = 'success') {
      cancelToastTimer?.();
      cancelToastTimer = clock.startTimer(() => set({ toast: null }), TOAST_DURATION_MS[tone]);
      haptics.triggerFeedback(tone);
      set({ toast: { message, tone } });
    },
    requestConfirmation: confirmation =>
      new Promise(resolvePromise => {
        get().dialog?.resolve(false);
        function resolve(isConfirmed: boolean): void {
          set({ dialog: null });
          resolvePromise(isConfirmed);
        }
        set({ dialog: { ...confirmation, resolve } });
      }),
  }));
}
