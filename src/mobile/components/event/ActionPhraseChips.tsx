import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { appendPhrase } from '../../services/records/actionFormValues';
import { Chip } from '../Chip';

const PHRASE_KEYS = [
  'arrived',
  'cordoned',
  'evacuated',
  'firstAid',
  'sheltered',
  'supplies',
  'powerCut',
  'roadCleared',
  'assessed',
  'backup',
] as const;

interface ActionPhraseChipsProps {
  text: string;
  chipStyle?: ViewStyle;
  onChangeText(text: string): void;
}

/** Common actions, each added to `text` with one tap. The parent lays the chips out. */
export function ActionPhraseChips({
  text,
  chipStyle,
  onChangeText,
}: ActionPhraseChipsProps): ReactNode {
  const { t } = useTranslation();
  return PHRASE_KEYS.map(key => {
    const phrase = t(`eventDetail.action.phrase.${key}`);
    return (
      <Chip
        key={key}
        label={phrase}
        onPress={() => onChangeText(appendPhrase(text, phrase))}
        style={chipStyle}
      />
    );
  });
}
