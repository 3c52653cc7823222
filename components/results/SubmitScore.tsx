import { useState } from 'react';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Notice } from '@/components/core/Notice';
import { useSignIn } from '@/components/leaderboard/useSignIn';
import type { BoardId } from '@/engine/modes';
import { submitScore, useOutbox } from '@/store/gameNetwork';

export function SubmitScore({ boardId, score }: { boardId: BoardId; score: number }) {
  const t = useT();
  const { requireSignIn } = useSignIn();
  const [submitted, setSubmitted] = useState(false);
  const isQueued = useOutbox(({ scores }) => boardId in scores);

  function submit() {
    void submitScore(boardId, score);
    setSubmitted(true);
  }

  if (!submitted)
    return (
      <Button
        look="outline"
        icon="podium-outline"
        label={t('results.submit')}
        onPress={() => requireSignIn(submit)}
      />
    );
  return isQueued ? (
    <Notice urgent icon="time" message={t('results.queued')} />
  ) : (
    <Notice urgent tone="green" icon="checkmark-circle" message={t('results.submitted')} />
  );
}
