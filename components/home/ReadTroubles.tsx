import { useT } from '@/components/core/appearance';
import { IconButton } from '@/components/core/IconButton';
import { Notice } from '@/components/core/Notice';
import { dismissTrouble, useReadTroubles } from '@/store/disk';

export function ReadTroubles() {
  const t = useT();
  return useReadTroubles(({ troubles }) => troubles).map((trouble) => (
    <Notice
      key={trouble}
      urgent
      tone="amber"
      icon="warning"
      message={t(`trouble.${trouble}`)}
      action={
        <IconButton
          icon="close"
          color="amber"
          label={t('common.dismiss')}
          onPress={() => dismissTrouble(trouble)}
        />
      }
    />
  ));
}
