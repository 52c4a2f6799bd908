import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function MissingEventState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'EventDetail'>['navigation']>();
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('eventDetail.missing.title')}
      hint={t('eventDetail.missing.hint')}
    >
      <Button
        variant="outline"
        label={t('eventDetail.missing.showEvents')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
      />
    </EmptyState>
  );
}
