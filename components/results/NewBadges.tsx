import { BadgeSummary } from '@/components/badges/BadgeSummary';
import { useT } from '@/components/core/appearance';
import { Card } from '@/components/core/Card';
import { Pop } from '@/components/core/Pop';
import { Section } from '@/components/core/Section';
import type { Badge } from '@/engine/badges';

export function NewBadges({ badges }: { badges: Badge[] }) {
  return (
    <Section title={useT()('results.newBadges', { count: badges.length })}>
      <Pop from={0.85}>
        <Card>
          {badges.map((badge) => (
            <BadgeSummary key={badge.id} badge={badge} earned />
          ))}
        </Card>
      </Pop>
    </Section>
  );
}
