import { StackActions, useNavigation } from '@react-navigation/native';
import { type EventRecord, isGeocodeUpdate } from '@reliefmark/domain';
import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useWorkspace } from '../../hooks/useWorkspace';

export function OtherDraftBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      icon={FileClock}
      title={t('eventForm.draft.other')}
      message={t('eventForm.draft.otherHint')}
      onPress={() => navigation.dispatch(StackActions.replace('EventForm'))}
    />
  );
}

interface EditNoticesProps {
  originalEvent: EventRecord;
  isDeleted: boolean;
}

/** Reports a colleague's change or delete that arrives while the form is open. */
export function EditNotices({ originalEvent, isDeleted }: EditNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const getMemberName = useMemberNames();
  const [editorId, setEditorId] = useState<string>();

  useEffect(
    () =>
      sync.onPulledPage(({ newChanges }) => {
        const edit = newChanges.find(
          change =>
            change.entityId === originalEvent.id &&
            change.op === 'update' &&
            !isGeocodeUpdate(change),
        );
        if (edit) setEditorId(edit.authorId);
      }),
    [originalEvent.id, sync],
  );

  if (isDeleted) {
    return (
      <Banner
        tone="warning"
        title={t('eventForm.deleted.title')}
        message={t('eventForm.deleted.message')}
      />
    );
  }
  return editorId ? (
    <Banner
      tone="info"
      title={t('eventForm.changed.title', { name: getMemberName(editorId) })}
      message={t('eventForm.changed.message')}
    />
  ) : null;
}
