import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../stores/feedbackStore';
import { useFeedback } from './useFeedback';

type DiscardQuestion = Pick<Confirmation, 'title' | 'message'>;

/** Returns a function that asks `question`, and resolves to whether the input may be discarded. */
export function useDiscardConfirmation(question: DiscardQuestion): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      ...question,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** While `hasUnsavedInput`, every way of leaving the screen asks `question` first. */
export function useDiscardGuard(hasUnsavedInput: boolean, question: DiscardQuestion): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(question);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
