import { isBodyAdmin, type Member } from '@reliefmark/domain';
import Mail from 'lucide-react-native/icons/mail';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkspace } from '../../hooks/useWorkspace';
import { getMemberStatus } from '../../services/accounts/team';
import { useTheme } from '../../theme/theme';

const STATUS_TONES = { active: 'success', invited: 'warning', deactivated: 'error' } as const;

interface MemberRowProps {
  member: Member;
  onSelect?(memberId: string): void;
}

export const MemberRow = memo(function MemberRow({ member, onSelect }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimeAgo } = useFormatter();
  const isOwnAccount = member.id === useWorkspace().userId;
  const status = getMemberStatus(member);
  const iconProps = {
    active: isBodyAdmin(member)
      ? { icon: ShieldUser, iconColors: colors.primary }
      : { icon: UserRound },
    invited: { icon: Mail, iconColors: colors.banner.warning },
    deactivated: { icon: UserRoundX, iconColors: colors.neutral },
  }[status];

  return (
    <ListRow
      {...iconProps}
      title={isOwnAccount ? t('team.ownName', { name: member.displayName }) : member.displayName}
      subtitle={member.email}
      onPress={onSelect && (() => onSelect(member.id))}
    >
      <AppText variant="secondary" tone="secondary">
        <AppText variant="secondary" weight="bold" tone={STATUS_TONES[status]}>
          {t(`team.status.${status}`)}
        </AppText>
        {` · ${t(`common.role.${member.role}`)}`}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {member.lastContactAt
          ? t('team.lastContact', { time: formatTimeAgo(member.lastContactAt) })
          : t('team.neverSignedIn')}
      </AppText>
    </ListRow>
  );
});
