import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { TopicCard } from '@/components/settings/TopicCard';

const TOPICS = [
  { topic: 'phone', icon: 'phone-portrait-outline' },
  { topic: 'network', icon: 'game-controller-outline' },
  { topic: 'purchases', icon: 'diamond-outline' },
  { topic: 'sharing', icon: 'share-outline' },
  { topic: 'camera', icon: 'camera-outline' },
] as const;

export function PrivacyScreen() {
  const t = useT();
  return (
    <Frame header={<InnerHeader title={t('privacy.title')} subtitle={t('privacy.subtitle')} />}>
      {TOPICS.map(({ topic, icon }) => (
        <TopicCard
          key={topic}
          icon={icon}
          title={t(`privacy.${topic}`)}
          text={t(`privacy.${topic}Text`)}
        />
      ))}
    </Frame>
  );
}
