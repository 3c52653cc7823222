import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { isOver } from '@/engine/round';
import { sendToRound, useDeferredRound } from '@/store/round';
import { space } from '@/theme';
import { Timer } from './Timer';

const pause = () => sendToRound({ type: 'pause' });

export function GameHeader() {
  const t = useT();
  const round = useDeferredRound();
  if (!round) return null;
  return (
    <View style={[layout.tightRow, styles.header]}>
      <IconButton
        icon="pause"
        color="muted"
        label={t('game.pause')}
        disabled={isOver(round)}
        onPress={pause}
      />
      <Timer round={round} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm, paddingLeft: space.xs, paddingRight: space.gutter },
});
