import type { RoundPlan } from '@/engine/round';
import { useGo } from '@/lib/navigation';
import { startRound } from '@/store/round';

export function useStart() {
  const go = useGo();
  return (plan: RoundPlan | null) => {
    if (!plan) return;
    startRound(plan);
    go.toStage('Game');
  };
}
