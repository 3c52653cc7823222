import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useAppearance, useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { layout } from '@/components/core/layout';
import { Text } from '@/components/core/Text';
import { recentDays } from '@/engine/days';
import { itemAt } from '@/engine/random';
import { sum } from '@/engine/stats';
import { useToday } from '@/lib/appState';
import { formatDay } from '@/lib/dates';
import { useDays } from '@/store/progress';

const HEIGHT = 110;
const EMPTY_BAR = 4;

export function ActivityChart() {
  const t = useT();
  const { language, theme } = useAppearance();
  const today = useToday();
  const days = recentDays(
    useDays(({ total }) => total),
    today,
  );
  const counts = days.map(({ answers }) => answers);
  const most = Math.max(...counts);
  const slot = 100 / days.length;
  const spoken = days
    .map(({ day, answers }) => `${formatDay(day, language)}: ${answers}`)
    .join('; ');

  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="label">{t('stats.answers', { count: sum(counts) })}</Text>
        <Text variant="caption" color="muted">
          {t('stats.busiestDay', { most })}
        </Text>
      </View>
      <View accessible role="img" aria-label={`${t('stats.perDay')}. ${spoken}`}>
        <Svg width="100%" height={HEIGHT}>
          {days.map(({ day, answers }, index) => {
            const height = EMPTY_BAR + (answers / Math.max(most, 1)) * (HEIGHT - EMPTY_BAR);
            return (
              <Rect
                key={day}
                x={`${(index + 0.15) * slot}%`}
                width={`${0.7 * slot}%`}
                y={HEIGHT - height}
                height={height}
                rx={Math.min(4, height / 2)}
                fill={theme.colors[answers > 0 ? 'brand' : 'border']}
              />
            );
          })}
        </Svg>
      </View>
      <View style={layout.spread}>
        {[itemAt(days, 0), itemAt(days, days.length - 1)].map(({ day }) => (
          <Text key={day} variant="caption" color="muted">
            {formatDay(day, language, 'D MMM')}
          </Text>
        ))}
      </View>
    </Card>
  );
}
