import { useNavigation } from '@react-navigation/native';
import { isBodyAdmin } from '@reliefmark/domain';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Scan from 'lucide-react-native/icons/scan';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard, SectionTitle } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { SyncBadge } from '../../components/SyncBadge';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AppearanceCard } from './AppearanceCard';
import { ProfileCard } from './ProfileCard';

function FieldWorkSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const hasMap = useRuntime().adapters.MapRenderer !== null;
  const count = useFocusedStore(
    useWorkspace().sync.status,
    status => status.pendingCount + status.failedCount,
  );
  return (
    <>
      <SectionTitle>{t('settings.section.fieldWork')}</SectionTitle>
      <RowCard>
        {hasMap && (
          <ListRow
            icon={Download}
            title={t('settings.offlineMaps.title')}
            subtitle={t('settings.offlineMaps.hint')}
            onPress={() => navigation.navigate('OfflineMaps')}
          />
        )}
        <ListRow
          icon={CloudUpload}
          title={t('sync.queue.title')}
          subtitle={count > 0 ? t('settings.unsent', { count }) : t('sync.queue.emptyTitle')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          subtitle={t('notifications.hint')}
          onPress={() => navigation.navigate('Notifications')}
        />
        {hasMap && isBodyAdmin(user) && (
          <ListRow
            icon={Scan}
            title={t('settings.region.title')}
            subtitle={t('settings.region.hint')}
            onPress={() => navigation.navigate('MapArea', { purpose: 'body_region' })}
          />
        )}
      </RowCard>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { body } = useAccount();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('tabs.Settings')}
      subtitle={body?.name}
      actions={body && <SyncBadge placement="header" />}
    >
      <SessionExpiredBanner />
      <ProfileCard />
      {body && <FieldWorkSection />}
      <SectionTitle>{t('settings.section.appearance')}</SectionTitle>
      <AppearanceCard />
      <SectionTitle>{t('settings.section.account')}</SectionTitle>
      <RowCard>
        <ListRow
          icon={KeyRound}
          title={t('settings.passkeys.title')}
          subtitle={t('settings.passkeys.hint')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon={Wrench}
          title={t('settings.diagnostics.title')}
          subtitle={t('settings.diagnostics.hint')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          icon={Info}
          title={t('settings.credits.title')}
          subtitle={t('settings.credits.hint')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowCard>
      <Button
        variant="dangerOutline"
        icon={LogOut}
        label={t('settings.signOut.button')}
        onPress={signOut}
      />
    </Screen>
  );
}
