import Constants from 'expo-constants';
import { useT } from '@/components/core/appearance';
import { Frame } from '@/components/core/Frame';
import { InnerHeader } from '@/components/core/InnerHeader';
import { Segments } from '@/components/core/Segments';
import { Text } from '@/components/core/Text';
import { SettingGroup } from '@/components/settings/SettingGroup';
import { LinkRow, RowLabel, SwitchRow } from '@/components/settings/SettingRow';
import { useOwnData } from '@/components/settings/useOwnData';
import { VolumeControl } from '@/components/settings/VolumeControl';
import { sum } from '@/engine/stats';
import { BANK_VERSION, CATEGORIES } from '@/lib/bank';
import { useGo } from '@/lib/navigation';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '@/storage/settings';
import { changeSettings, usePremium, useSettings } from '@/store/profile';

export function SettingsScreen() {
  const t = useT();
  const go = useGo();
  const settings = useSettings();
  const premium = usePremium();
  const ownData = useOwnData();
  const words = t('common.words', { count: sum(CATEGORIES.map(({ wordCount }) => wordCount)) });

  return (
    <Frame header={<InnerHeader title={t('home.settings')} />}>
      <SettingGroup title={t('settings.sound')}>
        <SwitchRow
          icon="musical-notes-outline"
          label={t('settings.music')}
          on={settings.musicOn}
          onChange={(musicOn) => changeSettings({ musicOn })}
        />
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.effects')}
          on={settings.sfxOn}
          onChange={(sfxOn) => changeSettings({ sfxOn })}
        />
        <VolumeControl />
        <SwitchRow
          icon="phone-portrait-outline"
          label={t('settings.haptics')}
          on={settings.hapticsOn}
          onChange={(hapticsOn) => changeSettings({ hapticsOn })}
        />
      </SettingGroup>

      <SettingGroup title={t('settings.appearance')}>
        <>
          <RowLabel icon="language-outline" label={t('settings.language')} />
          <Segments
            label={t('settings.language')}
            choices={LANGUAGE_CHOICES}
            nameOf={(choice) => t(`settings.choice.${choice}`)}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
        </>
        <>
          <RowLabel icon="moon-outline" label={t('settings.theme')} />
          <Segments
            label={t('settings.theme')}
            choices={THEME_CHOICES}
            nameOf={(choice) => t(`settings.choice.${choice}`)}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </>
      </SettingGroup>

      <SettingGroup title={t('settings.data')}>
        <LinkRow
          icon="share-outline"
          label={t('data.export')}
          detail={t('data.exportHint')}
          onPress={ownData.exportBackup}
        />
        <LinkRow
          icon="download-outline"
          label={t('data.import')}
          detail={t('data.importHint')}
          onPress={ownData.importBackup}
        />
        <LinkRow
          icon="grid-outline"
          label={t('data.table')}
          detail={t('data.tableHint')}
          onPress={ownData.exportTable}
        />
        <LinkRow
          icon="trash-outline"
          tone="red"
          label={t('data.reset')}
          detail={t('data.resetHint')}
          onPress={ownData.reset}
        />
      </SettingGroup>

      <SettingGroup title={t('settings.about')}>
        <LinkRow
          icon="diamond-outline"
          label={t(premium ? 'home.premiumActive' : 'home.getPremium')}
          onPress={() => go.to('Premium')}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={() => go.to('Privacy')}
        />
        <LinkRow icon="heart-outline" label={t('credits.title')} onPress={() => go.to('Credits')} />
      </SettingGroup>

      <Text variant="caption" color="muted" centered>
        {`Ossia ${Constants.expoConfig?.version}\n${t('settings.bankVersion', { version: BANK_VERSION, words })}`}
      </Text>
    </Frame>
  );
}
