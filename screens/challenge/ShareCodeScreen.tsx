import { CodeCard } from '@/components/challenge/CodeCard';
import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Notice } from '@/components/core/Notice';
import type { ScreenProps } from '@/lib/navigation';
import { useStats } from '@/store/profile';

export function ShareCodeScreen({ route }: ScreenProps<'ShareCode'>) {
  const { code } = route.params;
  const t = useT();
  const isDaily = useStats().lastDaily?.code === code;
  return (
    <Frame header={<InnerHeader title={t(isDaily ? 'home.daily' : 'home.challengeFriend')} />}>
      <CodeCard code={code} />
      <Notice message={t(isDaily ? 'challenge.dailyHint' : 'challenge.shareHint')} />
    </Frame>
  );
}
