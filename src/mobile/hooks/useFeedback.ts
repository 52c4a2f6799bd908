import type { FeedbackActions } from '../stores/feedbackStore';
import { useRuntime } from './useRuntime';

export function useFeedback(): FeedbackActions {
  return useRuntime().stores.feedback.getInitialState();
}
