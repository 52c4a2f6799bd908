import { ApiError, type ReviewedBody } from '@reliefmark/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import {
  listBodies,
  type ReviewDecision,
  submitReviewDecision,
} from '../../services/accounts/accreditation';
import { describeError } from '../../services/errorMessages';

const BODIES_QUERY_KEY = ['bodies'];

export interface DecisionAction extends AsyncAction<[ReviewDecision]> {
  /** Null unless the latest decision failed. */
  failureMessage: string | null;
  clearFailure(): void;
}

export function useBodies(): UseQueryResult<ReviewedBody[]> {
  const { api } = useSession();
  return useServerQuery(BODIES_QUERY_KEY, () => listBodies(api));
}

export function useReviewDecision(bodyId: string, onApplied: () => void): DecisionAction {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { api } = useSession();
  const queryClient = useQueryClient();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const clearFailure = (): void => setFailureMessage(null);

  const action = useAsyncAction(
    async (decision: ReviewDecision) => {
      clearFailure();
      const reviewedBody = await submitReviewDecision(api, bodyId, decision);
      // A download that began before the decision would bring the previous status back.
      await queryClient.cancelQueries({ queryKey: BODIES_QUERY_KEY });
      onApplied();
      queryClient.setQueryData<ReviewedBody[]>(BODIES_QUERY_KEY, bodies =>
        bodies?.map(body => (body.id === bodyId ? reviewedBody : body)),
      );
      showToast(t(`review.decision.${decision.action}.completed`, { name: reviewedBody.name }));
    },
    error => {
      const code = error instanceof ApiError && error.code;
      setFailureMessage(
        code === 'invalid_status_transition' || code === 'email_in_use'
          ? t(`review.failure.${code}`)
          : describeError(error, t),
      );
      // Another reviewer, or this request despite its lost response, may have changed the status.
      void queryClient.invalidateQueries({ queryKey: BODIES_QUERY_KEY });
    },
  );
  return { ...action, failureMessage, clearFailure };
}
