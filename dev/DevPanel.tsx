import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/core/Button';
import { Section } from '@/components/core/Section';
import { Segments } from '@/components/core/Segments';
import { Tappable } from '@/components/core/Tappable';
import { Text } from '@/components/core/Text';
import { COLUMN_WIDTH, palettes, radius, space } from '@/theme';
import { SWITCHES, type Switches, type SwitchStore } from './switches';

const TITLES: Record<keyof Switches, string> = {
  purchase: 'Store',
  earlierPurchase: 'Earlier purchase',
  session: 'Game network account',
  connection: 'Game network connection',
  player: 'Player',
};

/** A slim handle on the right edge that opens the stand-ins' switches. */
export function DevPanel({ switches }: { switches: SwitchStore }) {
  const [isOpen, setOpen] = useState(false);
  const values = useStore(switches);
  const close = () => setOpen(false);
  return (
    <View role="complementary" style={styles.edge}>
      <Tappable
        label="Dev panel"
        hitSlop={{ left: space.sm }}
        onPress={() => setOpen(true)}
        style={styles.handle}
      />
      {isOpen && (
        <Modal aria-label="Dev panel" onRequestClose={close}>
          <ScrollView contentContainerStyle={styles.panel}>
            <Text variant="figure" heading={1}>
              Stand-ins
            </Text>
            {(Object.keys(TITLES) as (keyof Switches)[]).map((name) => (
              <Section key={name} title={TITLES[name]}>
                <Segments<string>
                  label={TITLES[name]}
                  choices={SWITCHES[name]}
                  nameOf={String}
                  value={values[name]}
                  onChange={(value) => switches.setState({ [name]: value })}
                />
              </Section>
            ))}
            <Button label="Close dev panel" onPress={close} />
          </ScrollView>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: '45%', right: 0 },
  handle: {
    minWidth: 10,
    height: 56,
    opacity: 0.5,
    borderTopLeftRadius: radius.slot,
    borderBottomLeftRadius: radius.slot,
    backgroundColor: palettes.light.outline,
  },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.gutter,
    padding: space.gutter,
    paddingTop: 64,
  },
});
