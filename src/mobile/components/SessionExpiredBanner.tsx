import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useSession';
import { Banner } from './Banner';

/** Draws nothing while the token is accepted. */
export function SessionExpiredBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { body, needsSignIn } = useAccount();
  if (!needsSignIn) return null;
  const text = body
    ? { title: t('sync.expired.title'), message: t('sync.expired.message') }
    : { title: t('common.error.unauthenticated') };
  return (
    <Banner
      tone="warning"
      icon={LogIn}
      {...text}
      onPress={() => navigation.navigate('Reauthentication')}
    />
  );
}
