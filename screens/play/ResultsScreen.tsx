import { useEffect } from 'react';
import { View } from 'react-native';
import { CodeCard } from '@/components/challenge/CodeCard';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Deferred } from '@/components/core/Deferred';
import { ButtonBar, Frame } from '@/components/core/Frame';
import { layout } from '@/components/core/layout';
import { Notice } from '@/components/core/Notice';
import { TapShield } from '@/components/core/TapShield';
import { useStart } from '@/components/play/useStart';
import { MissedWords } from '@/components/results/MissedWords';
import { NewBadges } from '@/components/results/NewBadges';
import { ResultFigures } from '@/components/results/ResultFigures';
import { ResultHero } from '@/components/results/ResultHero';
import { SubmitScore } from '@/components/results/SubmitScore';
import { encodeChallenge } from '@/engine/challengeCode';
import { duelResult, standingScore } from '@/engine/challenges';
import {
  boardOf,
  deckSourceOf,
  isReplayedCode,
  scoreToBeat,
  type RoundRecord,
} from '@/engine/round';
import { useGo } from '@/lib/navigation';
import { useChallenges } from '@/store/challenges';
import { planLike } from '@/store/plans';
import { usePlay, type Result } from '@/store/round';
import { useServices } from '@/store/services';
import { cue } from '@/store/sound';

/** A player racing the clock goes on tapping for about this long after it ends. */
const LATE_TAP_MS = 600;

function NextRoundButton({ round }: { round: RoundRecord }) {
  const t = useT();
  const go = useGo();
  const start = useStart();
  const kind = deckSourceOf(round)?.occasion.kind;
  if (kind === 'match')
    return (
      <Button
        icon="people"
        label={t('matches.title')}
        onPress={() => go.to('Matches')}
        style={layout.grow}
      />
    );

  const again = () =>
    kind
      ? go.toStage('Countdown', {
          occasion: { kind: kind === 'received' || kind === 'created' ? 'created' : 'solo' },
        })
      : start(planLike(round));
  return (
    <Button
      icon="refresh"
      label={t(kind === 'received' ? 'results.rematch' : 'results.again')}
      onPress={again}
      style={layout.grow}
    />
  );
}

function Results({ result }: { result: Result }) {
  const { round, newBadges, isNewBest } = result;
  const t = useT();
  const go = useGo();
  const hasNetwork = useServices(({ gameNetwork }) => gameNetwork !== undefined);
  const score = useChallenges((log) => standingScore(log, round));
  const deck = deckSourceOf(round);
  const code =
    deck &&
    encodeChallenge({ seed: round.seed, bankVersion: deck.bankVersion, creatorScore: score });
  const leadsWithCode = deck?.occasion.kind === 'created';
  const target = scoreToBeat(round);
  const boardId = boardOf(round);
  const hasBadge = newBadges.length > 0;
  useEffect(
    () => cue(hasBadge ? 'badge' : 'finish', hasBadge || isNewBest ? 'triumph' : undefined),
    [hasBadge, isNewBest],
  );

  return (
    <Frame
      footer={
        <ButtonBar>
          <Button
            look="outline"
            icon="home-outline"
            label={t('tabs.Home')}
            onPress={go.home}
            style={layout.grow}
          />
          <NextRoundButton round={round} />
        </ButtonBar>
      }
    >
      <ResultHero result={result} duel={target === null ? null : duelResult(score, target)} />
      {isReplayedCode(round) && (
        <Notice
          tone="amber"
          icon="refresh"
          title={t('challenge.replay')}
          message={t('challenge.replayResult', { score })}
        />
      )}
      {code && leadsWithCode && <CodeCard code={code} />}
      <ResultFigures round={round} />
      {hasBadge && <NewBadges badges={newBadges} />}
      <Deferred>
        <MissedWords answers={round.answers} />
        <View style={layout.stack}>
          {code && !leadsWithCode && (
            <Button
              look="outline"
              icon="qr-code-outline"
              label={t('results.share')}
              onPress={() => go.to('ShareCode', { code })}
            />
          )}
          {round.answers.length > 0 && (
            <Button
              look="outline"
              icon="eye-outline"
              label={t('answers.title')}
              onPress={() => go.to('Answers')}
            />
          )}
          {boardId && hasNetwork && <SubmitScore boardId={boardId} score={round.score} />}
        </View>
      </Deferred>
    </Frame>
  );
}

export function ResultsScreen() {
  const result = usePlay((play) => play.result);
  return (
    <>
      {result && <Results result={result} />}
      <TapShield ms={LATE_TAP_MS} />
    </>
  );
}
