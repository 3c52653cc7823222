import { useT } from '@/components/core/appearance';
import { Tag } from '@/components/core/Tag';
import { duelResult } from '@/engine/challenges';

const TONES = { won: 'green', tied: 'blue', lost: 'red' } as const;

export function DuelTag({ mine, theirs }: { mine: number; theirs: number }) {
  const result = duelResult(mine, theirs);
  return <Tag tone={TONES[result]} text={useT()(`challenge.${result}`, { mine, theirs })} />;
}
