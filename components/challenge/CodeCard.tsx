import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { themedStyles, useAppearance, useT } from '@/components/core/appearance';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { useSharing } from '@/components/core/useSharing';
import { challengeLink, decodeChallenge } from '@/engine/challengeCode';
import { formatDay } from '@/lib/dates';
import { useStats } from '@/store/profile';
import { radius } from '@/theme';

export function CodeCard({ code }: { code: string }) {
  const t = useT();
  const styles = useStyles();
  const { language, theme } = useAppearance();
  const { share, copy } = useSharing();
  const { lastDaily } = useStats();
  const daily = lastDaily?.code === code ? lastDaily : null;
  const score = decodeChallenge(code)?.creatorScore;
  const link = challengeLink(code);
  const squares = daily?.marks.map((correct) => (correct ? '🟩' : '⬛')).join('');

  function message() {
    const invitation = t('challenge.message', { score, code, link });
    if (!daily) return invitation;
    return [
      t('challenge.dailyOf', { date: formatDay(daily.day, language) }),
      squares,
      invitation,
    ].join('\n');
  }

  return (
    <Card>
      <View style={[layout.centered, layout.stack]}>
        {daily && (
          <Text aria-hidden centered>
            {squares}
          </Text>
        )}
        <Text variant="small" color="muted" centered>
          {t('challenge.codeHint', { score })}
        </Text>
        <View accessible role="group" aria-label={`${t('challenge.code')}: ${[...code].join(' ')}`}>
          <Text variant="headword" selectable fitBeside={130} style={styles.code}>
            {code}
          </Text>
        </View>
        <View accessible role="img" aria-label={t('challenge.qr')} style={styles.qr}>
          <QRCode
            value={link}
            size={184}
            quietZone={24}
            color={theme.colors.night}
            backgroundColor={theme.colors.white}
          />
        </View>
      </View>
      <View style={layout.wrap}>
        <Button
          look="outline"
          icon="copy-outline"
          label={t('challenge.copy')}
          onPress={() => copy(code)}
          style={layout.grow}
        />
        <Button
          icon="share-outline"
          label={t('challenge.share')}
          onPress={() => share(message())}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  code: { letterSpacing: 6 },
  qr: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
