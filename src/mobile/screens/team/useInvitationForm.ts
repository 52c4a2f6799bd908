import { zodResolver } from '@hookform/resolvers/zod';
import { invitationSchema } from '@reliefmark/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSession } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { parseEmailList } from '../../services/accounts/emailList';
import {
  hasInvitationFailed,
  type InvitationReport,
  MAX_INVITATIONS_PER_BATCH,
  sendInvitations,
} from '../../services/accounts/invitations';

/** An invalid address does not block the form: it gets its own result, and the others are sent. */
const invitationFormSchema = invitationSchema.pick({ role: true }).extend({
  addresses: z
    .string()
    .transform(parseEmailList)
    .refine(({ length }) => length > 0 && length <= MAX_INVITATIONS_PER_BATCH),
});

interface InvitationForm {
  control: Control<
    z.input<typeof invitationFormSchema>,
    unknown,
    z.output<typeof invitationFormSchema>
  >;
  addressCount: number;
  /** The number of processed addresses while a batch is running; otherwise null. */
  completedCount: number | null;
  /** The outcome of the latest batch. */
  report: InvitationReport | null;
  submitForm(): Promise<void>;
}

export function useInvitationForm(allowedDomains: readonly string[]): InvitationForm {
  const { t } = useTranslation();
  const { api } = useSession();
  const workspace = useWorkspace();
  const [completedCount, setCompletedCount] = useState<number | null>(null);
  const [report, setReport] = useState<InvitationReport | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: { addresses: '', role: 'responder' as const },
  });
  const text = useWatch({ control, name: 'addresses' });
  const addressCount = useMemo(() => parseEmailList(text).length, [text]);
  const batchControllerRef = useRef<AbortController>(null);
  useEffect(() => () => batchControllerRef.current?.abort(), []);

  useDiscardGuard(addressCount > 0, {
    title: t('team.invitation.discardTitle'),
    message: t('team.invitation.discardMessage'),
  });

  const submission = useAsyncAction<[]>(
    handleSubmit(async ({ addresses, role }) => {
      Keyboard.dismiss();
      setReport(null);
      setCompletedCount(0);
      batchControllerRef.current = new AbortController();
      const batchReport = await sendInvitations(api, workspace, {
        entries: addresses,
        role,
        allowedDomains,
        signal: batchControllerRef.current.signal,
        onProgress: setCompletedCount,
      });
      const failures = batchReport.results.filter(hasInvitationFailed);
      reset({ role, addresses: failures.map(({ email }) => email).join('\n') });
      setCompletedCount(null);
      setReport(batchReport);
    }),
  );

  return { control, addressCount, completedCount, report, submitForm: submission.run };
}
