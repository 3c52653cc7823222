import { useAppearance, useT } from '@/components/core/appearance';
import { totalRounds } from '@/engine/stats';
import { today } from '@/lib/clock';
import { formatDate, formatDay } from '@/lib/dates';
import { pickFile, saveFile } from '@/lib/files';
import { readBackupFile, type Backup } from '@/storage/backup';
import { savedWords } from '@/store/dictionary';
import { showDialog, showToast } from '@/store/overlays';
import { exportBackup, exportWordTable, importBackup, resetStatistics } from '@/store/ownData';

const fileName = (stem: string, extension: string) =>
  `ossia-${stem}-${formatDay(today(), 'en', 'YYYY-MM-DD')}.${extension}`;

const saveBackup = async () =>
  saveFile({
    name: fileName('backup', 'json'),
    mimeType: 'application/json',
    text: await exportBackup(),
  });

const saveTable = () =>
  saveFile({ name: fileName('words', 'csv'), mimeType: 'text/csv', text: exportWordTable() });

/** The actions of Settings that touch the player's data, with their questions and messages. */
export function useOwnData() {
  const t = useT();
  const { language } = useAppearance();

  const refuse = (title: string, message: string) =>
    showDialog({
      icon: 'alert-circle',
      tone: 'amber',
      title,
      message,
      confirm: { label: t('common.ok') },
    });

  const offerFile = (save: () => Promise<boolean>) =>
    save().then(
      (saved) => saved && showToast({ message: t('data.exported') }),
      () => refuse(t('data.exportFailed'), t('data.exportFailedHint')),
    );

  const confirmChange = (kind: 'import' | 'reset', message: string, change: () => Promise<void>) =>
    showDialog({
      icon: kind === 'reset' ? 'trash' : 'download',
      tone: 'red',
      title: t(`data.${kind}Title`),
      message,
      cancelLabel: t('common.cancel'),
      confirm: {
        label: t(`data.${kind}Confirm`),
        destructive: true,
        onPress: () =>
          change().then(
            () => showToast({ message: t(`data.${kind}Done`) }),
            () => refuse(t('data.unchanged'), t('data.noRoom')),
          ),
      },
    });

  const describe = ({ exportedAt, words, stats }: Backup) =>
    t('data.importMessage', {
      date: formatDate(exportedAt, language),
      words: words.length,
      rounds: totalRounds(stats),
      badges: Object.keys(stats.badges).length,
    });

  return {
    exportBackup: () => offerFile(saveBackup),
    exportTable: () =>
      savedWords().size > 0 ? offerFile(saveTable) : showToast({ message: t('dictionary.empty') }),
    reset: () => confirmChange('reset', t('data.resetMessage'), resetStatistics),
    async importBackup() {
      const file = await pickFile();
      if (!file) return;
      const read = await readBackupFile(file);
      if ('cause' in read)
        refuse(t('data.importRefused'), t(`data.refusal.${read.cause}`, { ...read }));
      else confirmChange('import', describe(read), () => importBackup(read));
    },
  };
}
