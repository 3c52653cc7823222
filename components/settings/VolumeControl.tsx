import { View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { Meter } from '@/components/core/Meter';
import { Text } from '@/components/core/Text';
import { changeSettings, useSettings } from '@/store/profile';
import { cue } from '@/store/sound';
import { RowLabel } from './SettingRow';

const STEPS = 10;

export function VolumeControl() {
  const t = useT();
  const volume = useSettings((settings) => settings.volume);
  function step(by: number) {
    void changeSettings({
      volume: Math.min(STEPS, Math.max(0, Math.round(volume * STEPS) + by)) / STEPS,
    });
    cue('tick');
  }
  return (
    <View>
      <RowLabel icon="volume-medium-outline" label={t('settings.volume')}>
        <Text
          variant="label"
          color="muted"
          aria-live="polite"
        >{`${Math.round(volume * 100)}%`}</Text>
      </RowLabel>
      <View style={layout.tightRow}>
        <IconButton
          icon="remove-circle-outline"
          color="green"
          label={t('settings.quieter')}
          onPress={() => step(-1)}
        />
        <View style={layout.fill}>
          <Meter share={volume} />
        </View>
        <IconButton
          icon="add-circle-outline"
          color="green"
          label={t('settings.louder')}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}
