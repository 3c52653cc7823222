import { Modal, ScrollView, View } from 'react-native';
import { showDialog, useOverlays } from '@/store/overlays';
import { radius, space } from '@/theme';
import { themedStyles } from './appearance';
import { Button } from './Button';
import { SoftDisc } from './Emblem';
import { layout } from './layout';
import { TapShield } from './TapShield';
import { Text } from './Text';

/** The app's one dialog. Open it with `showDialog`. */
export function DialogHost() {
  const styles = useStyles();
  const dialog = useOverlays((overlays) => overlays.dialog);
  if (!dialog) return null;

  const { icon, tone, title, message, confirm, cancelLabel } = dialog;
  const close = () => showDialog(null);
  const accept = () => {
    close();
    confirm.onPress?.();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancelLabel ? close : accept}
    >
      <ScrollView
        tabIndex={0}
        style={styles.scrim}
        contentContainerStyle={[layout.grow, layout.centered, styles.margin]}
      >
        <View style={styles.card}>
          <View style={layout.centered}>
            <SoftDisc icon={icon} tone={tone} size={72} />
          </View>
          <Text variant="heading" heading={2} centered>
            {title}
          </Text>
          <Text color="muted" centered fitBeside={80} style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirm.label}
            look={confirm.destructive ? 'danger' : 'primary'}
            onPress={accept}
          />
          {cancelLabel && <Button label={cancelLabel} look="outline" onPress={close} />}
          <TapShield ms={250} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  margin: { padding: space.gutter },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: space.sm },
}));
