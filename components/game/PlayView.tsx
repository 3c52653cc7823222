import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Deferred } from '@/components/core/Deferred';
import { Frame } from '@/components/core/Frame';
import { markLook } from '@/components/core/looks';
import { MODES } from '@/engine/modes';
import { isOver, lastAnswer, questionNumber, type Round } from '@/engine/round';
import { useReducedMotion } from '@/lib/accessibility';
import { useBackButton } from '@/lib/backButton';
import { useKeys } from '@/lib/keys';
import { waitForNextFrame } from '@/lib/scheduling';
import { sendToRound } from '@/store/round';
import { FeedbackSheet } from './FeedbackSheet';
import { FeedbackStrip } from './FeedbackStrip';
import { GameHeader } from './GameHeader';
import { Options } from './Options';
import { Prompt } from './Prompt';
import { Scoreline } from './Scoreline';
import { TypedAnswer } from './TypedAnswer';

const continueRound = () => sendToRound({ type: 'continue' });

/** Scrolls to the prompt for a new question, and to the options when the sheet takes their space. */
function useAutoScroll(currentNumber: number, shouldShowOptions: boolean) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (currentNumber > 1) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [currentNumber]);
  useEffect(() => {
    if (!shouldShowOptions) return;
    void waitForNextFrame().then(() =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
  }, [shouldShowOptions, isMotionReduced]);
  return scrollRef;
}

/** The children read the answer from the store, so that an answer does not re-render the layout. */
export function PlayView({ round }: { round: Round }) {
  const { question, showingFeedback } = round;
  const currentNumber = questionNumber(round);
  const isTyped = question.options.length === 0;
  const hasRoundClock = MODES[round.mode].clock === 'round';
  const shownAnswer = showingFeedback || hasRoundClock ? lastAnswer(round) : undefined;
  const isLast = isOver(round);
  const submitAnswer = (given: string) =>
    sendToRound({ type: 'answer', questionNumber: currentNumber, given });

  const scrollRef = useAutoScroll(currentNumber, showingFeedback && !isTyped);
  useBackButton(() => sendToRound({ type: isLast ? 'continue' : 'pause' }));
  useKeys((key) => {
    const option = question.options[Number(key) - 1];
    if (option) submitAnswer(option);
    if (key === 'Enter') continueRound();
  });

  return (
    <Frame
      background="surface"
      scrollRef={scrollRef}
      header={<GameHeader />}
      footerColor={shownAnswer && `${markLook(shownAnswer.correct).tone}Fill`}
      footer={
        <>
          {isTyped && (
            <TypedAnswer
              questionNumber={currentNumber}
              answered={showingFeedback}
              onSubmit={submitAnswer}
              onContinue={continueRound}
            />
          )}
          {!hasRoundClock && (
            <Deferred>
              <FeedbackSheet question={question} isLast={isLast} onContinue={continueRound} />
            </Deferred>
          )}
          {hasRoundClock && shownAnswer && (
            <FeedbackStrip key={currentNumber} answer={shownAnswer} />
          )}
        </>
      }
    >
      <Scoreline />
      <Prompt question={question} />
      {!isTyped && <Options key={currentNumber} question={question} onChoose={submitAnswer} />}
    </Frame>
  );
}
