import type { AccreditationRequest, ReviewedBody } from '@reliefmark/domain';
import type { ApiClient } from '../apiClient';

export type ReviewDecision =
  { action: 'approve' | 'suspend' | 'reinstate' } | { action: 'reject'; reason: string };

/** Safe to repeat after a lost response: the server keeps one of identical pending requests. */
export async function submitAccreditationRequest(
  api: ApiClient,
  request: AccreditationRequest,
): Promise<void> {
  await api.sendRequest('POST', '/bodies', { body: request });
}

export async function listBodies(api: ApiClient): Promise<ReviewedBody[]> {
  return (await api.sendRequest<{ bodies: ReviewedBody[] }>('GET', '/admin/bodies')).bodies;
}

export async function submitReviewDecision(
  api: ApiClient,
  bodyId: string,
  { action, ...parameters }: ReviewDecision,
): Promise<ReviewedBody> {
  const path = `/admin/bodies/${bodyId}/${action === 'reinstate' ? 'approve' : action}`;
  return (await api.sendRequest<{ body: ReviewedBody }>('POST', path, { body: parameters })).body;
}
