import { zodResolver } from '@hookform/resolvers/zod';
import type { AccreditationRequest } from '@reliefmark/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BodyCard } from '../../components/body/BodyCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/routes';
import { submitAccreditationRequest } from '../../services/accounts/accreditation';
import { describeError } from '../../services/errorMessages';
import { RequestFields } from './RequestFields';
import { EMPTY_REQUEST_FORM, requestFormSchema } from './requestForm';

function RequestForm({
  onSubmitted,
}: {
  onSubmitted(request: AccreditationRequest): void;
}): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useRuntime();
  const scrollRef = useRef<ScrollView>(null);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(requestFormSchema),
    defaultValues: EMPTY_REQUEST_FORM,
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const { root: requestError, ...fieldErrors } = formState.errors;
  const invalidFieldCount = formState.isSubmitted ? Object.keys(fieldErrors).length : 0;
  const footerError =
    invalidFieldCount > 0
      ? t('accreditation.invalidFields', { count: invalidFieldCount })
      : requestError?.message;

  useDiscardGuard(formState.isDirty, {
    title: t('accreditation.discard.title'),
    message: t('accreditation.discard.message'),
  });

  const submission = useAsyncAction<[]>(
    handleSubmit(
      async request => {
        await submitAccreditationRequest(publicApi, request);
        onSubmitted(request);
      },
      errors => {
        const fieldName = requestFormSchema.keyof().options.find(name => errors[name])!;
        // The two pickers take no focus; both are near the top.
        if (fieldName === 'type' || fieldName === 'country') scrollRef.current?.scrollTo({ y: 0 });
        else setFocus(fieldName);
      },
    ),
    error => setError('root', { message: describeError(error, t) }),
  );

  return (
    <Screen
      title={t('accreditation.title')}
      leading="close"
      scrollRef={scrollRef}
      footer={
        <>
          {footerError ? <FieldError>{footerError}</FieldError> : null}
          <Button
            label={t('accreditation.submit')}
            isBusy={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <Banner
        tone="info"
        title={t('accreditation.introduction.title')}
        message={t('accreditation.introduction.message')}
      />
      <RequestFields control={control} />
    </Screen>
  );
}

export function AccreditationRequestScreen({
  navigation,
}: StackScreenProps<'AccreditationRequest'>): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<AccreditationRequest | null>(null);
  if (!request) return <RequestForm onSubmitted={setRequest} />;
  return (
    <Screen
      title={t('accreditation.submitted.title')}
      leading="close"
      footer={<Button label={t('accreditation.submitted.back')} onPress={navigation.goBack} />}
    >
      <View role="status">
        <EmptyState
          icon={Hourglass}
          title={t('accreditation.submitted.status')}
          hint={t('accreditation.submitted.nextStep')}
        />
      </View>
      <BodyCard body={{ ...request, status: 'pending' }} />
    </Screen>
  );
}
