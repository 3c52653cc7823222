import type { EmblemLook } from '@/components/core/Emblem';
import type { Badge } from '@/engine/badges';
import { hashText, itemAt } from '@/engine/random';
import type { GradientName, IconName } from '@/theme';

const GRADIENTS: GradientName[] = ['brand', 'amber', 'berry', 'coral', 'indigo'];

/** Badges of one rule share a colour. */
export const badgeLook = ({ icon, rule }: Badge): EmblemLook => ({
  icon: icon as IconName,
  gradient: itemAt(GRADIENTS, hashText(rule) % GRADIENTS.length),
});
