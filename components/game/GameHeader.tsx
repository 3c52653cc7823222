import { StyleSheet, View } from 'react-native';
import { useT } from '@/components/core/appearance';
import { IconButton } from '@/components/core/IconButton';
import { layout } from '@/components/core/layout';
import { isOver, type Round } from '@/engine/round';
import { sendToRound } from '@/store/round';
import { space } from '@/theme';
import { Timer } from './Timer';

const pause = () => sendToRound({ type: 'pause' });

export function GameHeader({ round }: { round: Round }) {
  return (
    <View style={[layout.tightRow, styles.header]}>
      <IconButton
        icon="pause"
        color="muted"
        label={useT()('game.pause')}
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
