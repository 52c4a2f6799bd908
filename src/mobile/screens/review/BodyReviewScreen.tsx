import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function BodyReviewScreen(): ReactNode {
  return <Screen title="BodyReview" />;
}
