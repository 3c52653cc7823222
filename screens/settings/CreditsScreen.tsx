import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { TopicCard } from '@/components/settings/TopicCard';

const TOPICS = [
  { topic: 'bank', icon: 'book-outline' },
  { topic: 'references', icon: 'library-outline' },
  { topic: 'memory', icon: 'bulb-outline' },
  { topic: 'design', icon: 'color-palette-outline' },
] as const;

export function CreditsScreen() {
  const t = useT();
  return (
    <Frame header={<InnerHeader title={t('credits.title')} subtitle={t('credits.subtitle')} />}>
      {TOPICS.map(({ topic, icon }) => (
        <TopicCard
          key={topic}
          icon={icon}
          title={t(`credits.${topic}`)}
          text={t(`credits.${topic}Text`)}
        />
      ))}
    </Frame>
  );
}
