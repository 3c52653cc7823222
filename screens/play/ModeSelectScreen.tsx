import { View } from 'react-native';
import { ActionCard } from '@/components/core/ActionCard';
import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { layout } from '@/components/core/layout';
import { MODE_LOOKS } from '@/components/core/looks';
import { Notice } from '@/components/core/Notice';
import { Tag } from '@/components/core/Tag';
import { LIVES_MODES, MODES } from '@/engine/modes';
import { useGo } from '@/lib/navigation';

export function ModeSelectScreen() {
  const t = useT();
  const go = useGo();
  return (
    <Frame header={<InnerHeader title={t('modes.title')} subtitle={t('modes.subtitle')} />}>
      {LIVES_MODES.map((mode) => {
        const rules = MODES[mode];
        const options =
          rules.options === 0 ? t('modes.typed') : t('modes.options', { options: rules.options });
        const clock = t('common.seconds', { seconds: rules.seconds });
        const lives = t('modes.lives', { count: rules.lives ?? 0 });
        return (
          <ActionCard
            key={mode}
            {...MODE_LOOKS[mode]}
            title={t(`mode.${mode}`)}
            description={t(`modes.${mode}`)}
            spokenDetail={[options, clock, lives].join(', ')}
            onPress={() => go.to('CategoryPicker', { mode })}
          >
            <View style={layout.wrap}>
              <Tag text={options} />
              <Tag tone="blue" icon="time" text={clock} />
              <Tag tone="red" icon="heart" text={lives} />
            </View>
          </ActionCard>
        );
      })}
      <Notice icon="bulb" message={t('modes.tip')} />
    </Frame>
  );
}
