import { ACCESS_CONDITIONS, OCCUPANCY_TYPES } from '@reliefmark/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { ActionPhraseChips } from '../../components/event/ActionPhraseChips';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { EventFormValues } from '../../services/records/eventFormValues';
import type { EventFormSetup } from '../../services/records/formSetup';
import { createThemedStyles, SPACING } from '../../theme/theme';
import { AddressField } from './AddressField';
import { SeverityTiles, TypeTiles } from './ChoiceTiles';
import { getFieldError, TEXT_LIMITS } from './fieldMessages';
import { HomelessStepper } from './HomelessStepper';

interface EventFieldsProps {
  form: DraftForm<EventFormValues>;
  setup: EventFormSetup;
  onTypingChange(isTyping: boolean): void;
}

export function EventFields({ form, setup, onTypingChange }: EventFieldsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAccess, formatOccupancy } = useFormatter();
  const { values, errors, setField } = form;

  function getInputProps(
    name: 'typeOther' | 'homelessCount' | 'notes' | 'firstActionText',
  ): ComponentProps<typeof HomelessStepper> {
    return {
      value: values[name],
      error: getFieldError(errors, name, t),
      onChangeText: text => setField(name, text),
      onFocus: () => onTypingChange(true),
      onBlur: () => onTypingChange(false),
    };
  }

  return (
    <>
      <TypeTiles value={values.type} onChange={type => setField('type', type)} />
      {values.type === 'other' && (
        <TextField
          {...getInputProps('typeOther')}
          label={t('eventForm.typeOther')}
          placeholder={t('eventForm.typeOtherPlaceholder')}
          characterLimit={TEXT_LIMITS.typeOther}
          enterKeyHint="done"
        />
      )}
      <AddressField form={form} original={setup.originalEvent} onTypingChange={onTypingChange} />
      <View style={styles.pickers}>
        <View style={styles.picker}>
          <PickerField
            label={t('event.field.accessCondition')}
            value={values.accessCondition}
            options={ACCESS_CONDITIONS.map(value => ({ value, label: formatAccess(value) }))}
            onChange={value => setField('accessCondition', value)}
          />
        </View>
        <View style={styles.picker}>
          <PickerField
            label={t('event.field.occupancyType')}
            value={values.occupancyType}
            options={OCCUPANCY_TYPES.map(value => ({ value, label: formatOccupancy(value) }))}
            onChange={value => setField('occupancyType', value)}
          />
        </View>
      </View>
      <HomelessStepper {...getInputProps('homelessCount')} />
      <SeverityTiles
        value={values.severity}
        onChange={severity => setField('severity', severity)}
      />
      <TextField
        {...getInputProps('notes')}
        multiline
        label={t('event.field.notes')}
        placeholder={t('eventForm.notesPlaceholder')}
        characterLimit={TEXT_LIMITS.notes}
      />
      {!setup.originalEvent && (
        <>
          <TextField
            {...getInputProps('firstActionText')}
            multiline
            label={t('eventForm.firstAction')}
            placeholder={t('eventDetail.action.placeholder')}
            characterLimit={TEXT_LIMITS.firstActionText}
          />
          <ChipRow>
            <ActionPhraseChips
              text={values.firstActionText}
              onChangeText={text => setField('firstActionText', text)}
            />
          </ChipRow>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.md },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 156 * textScale },
}));
