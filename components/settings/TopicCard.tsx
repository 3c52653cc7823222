import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import type { IconName } from '@/theme';
import { RowLabel } from './SettingRow';

export function TopicCard({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card>
      <RowLabel icon={icon} label={title} />
      <Text variant="small" color="muted" fitBeside={66}>
        {text}
      </Text>
    </Card>
  );
}
