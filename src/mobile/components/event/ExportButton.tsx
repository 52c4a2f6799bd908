import { isBodyAdmin } from '@reliefmark/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { type ExportScope, useExport } from '../../hooks/useExport';
import { useAccount } from '../../hooks/useSession';
import { describeFilter } from '../../services/eventQuery/describeFilter';
import { EXPORT_FORMATS, type ExportFormat } from '../../services/exports/shareExport';
import { useTheme } from '../../theme/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { IconGlyph } from '../Icon';
import { ModalSheet } from '../ModalSheet';
import { OptionList } from '../OptionList';
import { HeaderPillButton, MAX_BAR_TEXT_SCALE } from '../ScreenHeader';
import { FirstDownloadBanner } from './EventAvailability';

/** In a narrower window the label would squeeze the screen's title. */
const MIN_LABEL_WINDOW_WIDTH = 360;

const FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  report: FileText,
  eventsCsv: Table,
  actionsCsv: ClipboardCheck,
  geoJson: Layers,
};

/** Stays open after sharing, since a report usually goes out together with its spreadsheets. */
function ExportSheet({ onClose, ...scope }: ExportScope & { onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('report');
  const { run: shareEvents, isRunning } = useExport(scope);
  const actionCount = scope.events.reduce((sum, event) => sum + event.actionCount, 0);
  const criteria = describeFilter(scope.filter, t, i18n.language).map(({ label }) => label);

  return (
    <ModalSheet
      title={t('exports.title')}
      onClose={onClose}
      footer={
        <Button
          label={isRunning ? t('exports.preparing') : t('exports.share')}
          icon={Share}
          isBusy={isRunning}
          onPress={() => shareEvents(format)}
        />
      }
    >
      <Banner
        tone="info"
        title={`${t('summary.eventCount', { count: scope.events.length })} · ${t('exports.actionCount', { count: actionCount })}`}
        message={criteria.join(' · ') || t('exports.allEvents')}
      />
      <FirstDownloadBanner />
      <OptionList<ExportFormat>
        label={t('exports.formatLabel')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          label: t(`exports.format.${value}`),
          description: t(`exports.description.${value}`),
          icon: FORMAT_ICONS[value],
        }))}
        selectedValues={[format]}
        onPress={setFormat}
      />
    </ModalSheet>
  );
}

/** A header action that exports `events`. Only a body admin sees it. */
export function ExportButton({
  isCompact,
  ...scope
}: ExportScope & { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { width } = useWindowDimensions();
  const labelScale = Math.min(useTheme().textScale, MAX_BAR_TEXT_SCALE);
  const [isOpen, setIsOpen] = useState(false);
  if (!isBodyAdmin(user)) return null;
  return (
    <>
      <HeaderPillButton
        icon={Share}
        aria-label={t('exports.title')}
        label={isCompact || width < MIN_LABEL_WINDOW_WIDTH * labelScale ? '' : t('exports.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet {...scope} onClose={() => setIsOpen(false)} />}
    </>
  );
}
