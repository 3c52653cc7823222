import { useDeferredValue, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Frame } from '@/components/core/Frame';
import { markLook } from '@/components/core/looks';
import { MODES } from '@/engine/modes';
import { isOver, lastAnswer, questionNumber, type Round } from '@/engine/round';
import { useReducedMotion } from '@/lib/accessibility';
import { useBackButton } from '@/lib/backButton';
import { useKeys } from '@/lib/keys';
import { sendToRound } from '@/store/round';
import { FeedbackSheet } from './FeedbackSheet';
import { FeedbackStrip } from './FeedbackStrip';
import { GameHeader } from './GameHeader';
import { Options } from './Options';
import { Prompt } from './Prompt';
import { Scoreline } from './Scoreline';
import { TypedAnswer } from './TypedAnswer';

const proceed = () => sendToRound({ type: 'continue' });

export function PlayView({ round }: { round: Round }) {
  const { question, showingFeedback } = round;
  const number = questionNumber(round);
  const isTyped = question.options.length === 0;
  const inSheet = showingFeedback ? lastAnswer(round) : undefined;
  const inStrip = MODES[round.mode].clock === 'round' ? lastAnswer(round) : undefined;
  const judged = inSheet ?? inStrip;
  const answer = (given: string) => sendToRound({ type: 'answer', questionNumber: number, given });

  // The hearts and the streak update one frame later, so that they do not delay the feedback.
  const deferredRound = useDeferredValue(round);
  const isMotionReduced = useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (number > 1) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [number]);
  // On a small screen, the feedback sheet takes the space of the last options.
  const scrollToOptions = () => scroll.current?.scrollToEnd({ animated: !isMotionReduced });
  useBackButton(() => sendToRound({ type: isOver(round) ? 'continue' : 'pause' }));
  useKeys((key) => {
    const option = question.options[Number(key) - 1];
    if (option) answer(option);
    if (key === 'Enter') proceed();
  });

  return (
    <Frame
      background="surface"
      scrollRef={scroll}
      header={<GameHeader round={round} />}
      footerColor={judged && `${markLook(judged.correct).tone}Fill`}
      footer={
        <>
          {isTyped && (
            <TypedAnswer
              questionNumber={number}
              answered={showingFeedback}
              onSubmit={answer}
              onContinue={proceed}
            />
          )}
          {inSheet && (
            <FeedbackSheet
              question={question}
              answer={inSheet}
              isLast={isOver(round)}
              onLayout={isTyped ? undefined : scrollToOptions}
              onContinue={proceed}
            />
          )}
          {inStrip && <FeedbackStrip key={number} answer={inStrip} />}
        </>
      }
    >
      <Scoreline round={deferredRound} />
      <Prompt question={question} />
      {!isTyped && <Options key={number} question={question} answer={inSheet} onChoose={answer} />}
    </Frame>
  );
}
