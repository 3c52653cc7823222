import type { RoundPlan } from '@/engine/round';
import { useGo } from '@/lib/navigation';
import { showToast } from '@/store/overlays';
import { startRound } from '@/store/round';

export function useStart() {
  const go = useGo();
  return (plan: RoundPlan | null) => {
    if (!plan) return;
    // A toast would cover the feedback sheet.
    showToast(null);
    startRound(plan);
    go.toStage('Game');
  };
}
