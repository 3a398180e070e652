import { PlanDetail } from './detail/PlanDetail.js';

export function PlanDetailScreen({ route }) {
  return <PlanDetail planId={route.params.planId} variant="stack" />;
}
