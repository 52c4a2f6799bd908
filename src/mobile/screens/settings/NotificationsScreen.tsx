import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useRuntime } from '../../hooks/useRuntime';

const TOGGLES = [
  { name: 'notifyNewEvents', icon: MapPinPlus },
  { name: 'notifySevereOnly', icon: TriangleAlert },
  { name: 'notifyOwnEventActivity', icon: ClipboardCheck },
  { name: 'notifySyncFailures', icon: CloudAlert },
] as const;

function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { appState, notifier } = useRuntime().adapters;
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const checkPermission = (): void => void notifier.hasPermission().then(setHasPermission);
    checkPermission();
    return appState.subscribe(checkPermission);
  }, [appState, notifier]);

  const enable = useAsyncAction(async () => {
    if (!(await notifier.requestPermission())) await notifier.openSettings();
    setHasPermission(await notifier.hasPermission());
  });

  if (hasPermission) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('notifications.blocked.title')}
      message={t('notifications.blocked.message')}
      onPress={enable.run}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  // The severity toggle only narrows the toggle for new events.
  const toggles = TOGGLES.filter(
    ({ name }) => name !== 'notifySevereOnly' || preferences.notifyNewEvents,
  );
  return (
    <Screen title={t('notifications.title')} leading="back">
      <PermissionBanner />
      <RowCard>
        {toggles.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`notifications.toggle.${name}.title`)}
            subtitle={t(`notifications.toggle.${name}.hint`)}
            value={preferences[name]}
            onChange={value => updatePreferences({ [name]: value })}
          />
        ))}
      </RowCard>
      <Banner
        tone="info"
        title={t('notifications.delay.title')}
        message={t('notifications.delay.message')}
      />
    </Screen>
  );
}
