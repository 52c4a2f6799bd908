import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function PasskeyExplanation(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        icon={FingerprintPattern}
        title={t('signIn.passkeys.benefit.unlock.title')}
        subtitle={t('signIn.passkeys.benefit.unlock.description')}
      />
      <Divider />
      <ListRow
        icon={Mail}
        title={t('signIn.passkeys.benefit.fallback.title')}
        subtitle={t('signIn.passkeys.benefit.fallback.description')}
      />
    </View>
  );
}
