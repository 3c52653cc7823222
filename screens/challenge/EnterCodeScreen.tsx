import { useState } from 'react';
import { Keyboard } from 'react-native';
import { prepareScanner, Scanner } from '@/components/challenge/Scanner';
import { useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Field, VERBATIM } from '@/components/core/Field';
import { Frame } from '@/components/core/Frame';
import { IconButton } from '@/components/core/IconButton';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Notice } from '@/components/core/Notice';
import { Text } from '@/components/core/Text';
import { codeIn } from '@/engine/challengeCode';
import { useGo, type ScreenProps } from '@/lib/navigation';
import { pasteText } from '@/lib/share';
import { readChallenge } from '@/store/challenges';

/** More than this was pasted, not typed, so the field may shrink it to the code that it holds. */
const LONGEST_TYPED = 16;

const condensed = (text: string) => (text.length > LONGEST_TYPED ? codeIn(text) : text);

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const t = useT();
  const go = useGo();
  const link = route.params?.link;
  const [entry, setEntry] = useState({
    text: condensed(link ?? ''),
    submitted: link !== undefined,
  });
  const [camera, setCamera] = useState<'closed' | 'open' | 'refused' | 'broken'>('closed');
  const challenge = readChallenge(entry.text);
  const type = (text: string) => setEntry({ text: condensed(text), submitted: false });

  function play(text: string) {
    setEntry({ text: condensed(text), submitted: true });
    setCamera('closed');
    const read = readChallenge(text);
    if (typeof read === 'string') return;
    const { creatorScore, ...deal } = read;
    go.toStage('Countdown', { occasion: { kind: 'received', scoreToBeat: creatorScore }, deal });
  }
  async function toggleCamera() {
    Keyboard.dismiss();
    setCamera(camera === 'open' ? 'closed' : await prepareScanner());
  }

  return (
    <Frame header={<InnerHeader title={t('enterCode.title')} subtitle={t('hub.subtitle')} />}>
      {camera === 'open' && <Scanner onLink={play} onBroken={() => setCamera('broken')} />}
      <Card>
        <Field
          {...VERBATIM}
          autoCapitalize="characters"
          icon="keypad-outline"
          label={t('challenge.code')}
          value={entry.text}
          error={
            entry.submitted && typeof challenge === 'string' ? t(`enterCode.${challenge}`) : null
          }
          enterKeyHint="go"
          onChangeText={type}
          onSubmitEditing={() => play(entry.text)}
          trailing={
            <IconButton
              icon="clipboard-outline"
              color="green"
              label={t('enterCode.paste')}
              onPress={async () => type((await pasteText()) || entry.text)}
            />
          }
        />
        {typeof challenge === 'string' ? (
          <Text variant="small" color="muted">
            {t('enterCode.hint')}
          </Text>
        ) : (
          <Notice
            tone="green"
            icon="flag"
            message={t('countdown.toBeat', { score: challenge.creatorScore })}
          />
        )}
        <Button
          icon="play"
          label={t('enterCode.play')}
          disabled={entry.text.trim() === ''}
          onPress={() => play(entry.text)}
        />
      </Card>
      <Button
        look="outline"
        icon="scan"
        label={t(camera === 'open' ? 'scan.stop' : 'scan.start')}
        onPress={toggleCamera}
      />
      {(camera === 'refused' || camera === 'broken') && (
        <Notice urgent tone="amber" icon="videocam-off" message={t(`scan.${camera}`)} />
      )}
    </Frame>
  );
}
