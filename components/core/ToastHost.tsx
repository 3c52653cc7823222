import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/lib/accessibility';
import { dismissSaveFailure, retrySaves, useSaveFailed } from '@/store/disk';
import { showToast, useOverlays, type Toast } from '@/store/overlays';
import { radius, space } from '@/theme';
import { themedStyles, useCramped, useT } from './appearance';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN_MS = { plain: 3500, withAction: 8000 };
/** Clears the tab bar and any button bar. */
const LIFT = 84;

function ToastBar({ message, action, onClose }: Toast & { onClose: () => void }) {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  useAnnouncement(message);
  const act = () => {
    onClose();
    action?.onPress?.();
  };
  return (
    <View role="alert" style={styles.bar}>
      <Text
        variant="small"
        color="page"
        style={[styles.message, cramped ? styles.wholeLine : layout.fill]}
      >
        {message}
      </Text>
      {action && (
        <Tappable label={action.label} onPress={act} style={layout.centered}>
          <Text variant="label" color="page" style={styles.action}>
            {action.label}
          </Text>
        </Tappable>
      )}
      <IconButton icon="close" color="page" label={t('common.dismiss')} onPress={onClose} />
    </View>
  );
}

/** Passing messages, and the warning that a save has failed, which stays until it is answered. */
export function ToastHost() {
  const t = useT();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const toast = useOverlays((overlays) => overlays.toast);
  const saveFailed = useSaveFailed();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => showToast(null),
      toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { bottom }]}>
      {toast && <ToastBar {...toast} onClose={() => showToast(null)} />}
      {saveFailed && (
        <ToastBar
          message={t('trouble.unsaved')}
          action={{ label: t('common.retry'), onPress: retrySaves }}
          onClose={dismissSaveFailure}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.gutter, right: space.gutter, gap: space.sm },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingLeft: space.gutter,
    borderRadius: radius.tile,
    backgroundColor: colors.ink,
  },
  message: { paddingVertical: space.md },
  wholeLine: { width: '100%' },
  action: { textDecorationLine: 'underline' },
}));
