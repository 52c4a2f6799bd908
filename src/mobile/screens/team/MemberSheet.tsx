import { ApiError, isBodyAdmin, type Member } from '@reliefmark/domain';
import { useMutation } from '@tanstack/react-query';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { useFeedback } from '../../hooks/useFeedback';
import { useSession } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { updateMember } from '../../services/accounts/team';
import { describeError } from '../../services/errorMessages';
import { MemberRow } from './MemberRow';

const MEMBER_ACTIONS = {
  promote: { update: { role: 'body_admin' }, icon: ShieldUser, variant: 'outline' },
  demote: { update: { role: 'responder' }, icon: UserRound, variant: 'outline' },
  deactivate: { update: { active: false }, icon: UserRoundX, variant: 'dangerOutline' },
  reactivate: { update: { active: true }, icon: UserRoundCheck, variant: 'primary' },
} as const;

type MemberAction = keyof typeof MEMBER_ACTIONS;

interface MemberSheetProps {
  member: Member;
  isLastAdmin: boolean;
  onClose(): void;
}

export function MemberSheet({ member, isLastAdmin, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const session = useSession();
  const workspace = useWorkspace();
  const name = member.displayName;
  const actions: MemberAction[] = [
    isBodyAdmin(member) ? 'demote' : 'promote',
    member.active ? 'deactivate' : 'reactivate',
  ];

  // The outcome is a toast, so that it also shows if the sheet is closed during the request.
  const mutation = useMutation({
    mutationFn: (action: MemberAction) =>
      updateMember(session, workspace, member.id, MEMBER_ACTIONS[action].update),
    onSuccess: (_result, action) => showToast(t(`team.action.${action}.completed`, { name })),
    onError(error) {
      const isLastAdminError = error instanceof ApiError && error.code === 'last_body_admin';
      const cause = isLastAdminError ? t('team.lastAdmin.message') : describeError(error, t);
      showToast(t('team.updateFailed', { cause }), 'error');
    },
  });

  async function requestAction(action: MemberAction): Promise<void> {
    const removesOwnAccess =
      member.id === workspace.userId && (action === 'demote' || action === 'deactivate');
    const question = removesOwnAccess
      ? {
          title: t(`team.ownAction.${action}.title`),
          message: t(`team.ownAction.${action}.message`),
        }
      : {
          title: t(`team.action.${action}.title`, { name }),
          message: t(`team.action.${action}.message`),
        };
    const isConfirmed = await requestConfirmation({
      ...question,
      confirmLabel: t(`team.action.${action}.confirm`),
      isDestructive: removesOwnAccess || action === 'deactivate',
    });
    if (isConfirmed) mutation.mutate(action, { onSuccess: onClose });
  }

  return (
    <ModalSheet title={t('team.member')} onClose={onClose}>
      <MemberRow member={member} />
      {isLastAdmin && (
        <Banner
          tone="info"
          title={t('team.lastAdmin.title')}
          message={t('team.lastAdmin.message')}
        />
      )}
      {actions.map(action => {
        const isBusy = mutation.isPending && mutation.variables === action;
        return (
          <Button
            key={action}
            icon={MEMBER_ACTIONS[action].icon}
            variant={MEMBER_ACTIONS[action].variant}
            label={t(`team.action.${action}.label`)}
            isBusy={isBusy}
            disabled={isLastAdmin || (mutation.isPending && !isBusy)}
            onPress={() => requestAction(action)}
          />
        );
      })}
    </ModalSheet>
  );
}
