import { type Coordinates, hasSameCoordinates, isBlank } from '@reliefmark/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import type { DraftForm } from '../../hooks/useDraftForm';
import { type EventFormValues, getAddressSuggestion } from '../../services/records/eventFormValues';
import { SIZE, SPACING, useTheme } from '../../theme/theme';
import { getFieldError } from './fieldMessages';
import { useAddressLookup } from './useAddressLookup';

interface AddressFieldProps {
  form: DraftForm<EventFormValues>;
  /** The edited event's position and address when the form opened. */
  original: (Coordinates & { address: string | null }) | null;
  onTypingChange(isTyping: boolean): void;
}

export function AddressField({ form, original, onTypingChange }: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLookupRunning = useAddressLookup(form);
  // An answer that arrives between the focus and the first keystroke must not enter the field.
  const [isSuggestionDeferred, setIsSuggestionDeferred] = useState(false);
  const { address, location } = form.values;
  const suggestion =
    address === null && !isSuggestionDeferred ? getAddressSuggestion(form.values) : null;
  const text = address ?? suggestion?.text ?? '';

  function getWarning(): string | null {
    if (!location || isLookupRunning) return null;
    if (isBlank(text)) return t('event.addAddressLater');
    if (suggestion)
      return suggestion.precision === 'locality' ? t('eventForm.address.approximate') : null;
    const isOutdated = original?.address === text && !hasSameCoordinates(original, location);
    return isOutdated ? t('eventForm.address.pinMoved') : null;
  }

  function handleFocusChange(isFocused: boolean): void {
    setIsSuggestionDeferred(isFocused && !suggestion);
    onTypingChange(isFocused);
  }

  const warning = getWarning();
  return (
    <View style={styles.field}>
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.input}
        label={t('event.field.address')}
        placeholder={
          isLookupRunning ? t('eventForm.address.lookingUp') : t('eventForm.address.placeholder')
        }
        error={getFieldError(form.errors, 'address', t)}
        value={text}
        onChangeText={typedText => form.setField('address', typedText.replace(/[\r\n]+/g, ' '))}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          isLookupRunning && (
            <ActivityIndicator aria-hidden color={colors.text.link} style={styles.spinner} />
          )
        }
      />
      {warning && (
        <AppText aria-live="polite" variant="secondary" tone="warning">
          {warning}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // A long address wraps, so that its house number stays in view.
  input: { minHeight: SIZE.touchTarget, paddingVertical: SPACING.md + 2 },
  spinner: { marginRight: SPACING.md },
});
