import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import type { LocalEvent } from '../../database/events';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, RADIUS, SHADOW, SPACING } from '../../theme/theme';
import { PinSummary } from './PinSummary';

const HANDLE_HEIGHT = 24;
const MAX_WIDTH = 560;
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;
/** The sheet adds the content's height as snap point 0. A drag to snap point 1 opens Event Detail. */
const SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 220 };

interface PinPreviewProps {
  event: LocalEvent;
  /** Also called when `event` becomes another event. */
  onHeightChange(height: number): void;
  onClose(): void;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function PreviewSheet({ event, onHeightChange, onClose }: PinPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [visibleSummaryHeight, setVisibleSummaryHeight] = useState(Infinity);
  const isOverflowing = summaryHeight > visibleSummaryHeight + 1;
  const eventId = event.id;
  const label = t('map.preview.label');
  const openDetails = (): void => navigation.navigate('EventDetail', { eventId });

  const reportHeight = useEffectEvent(onHeightChange);
  useEffect(() => {
    if (height > 0) reportHeight(height);
  }, [eventId, height]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [eventId, label]);
  useHardwareBack(true, onClose);

  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      snapPoints={SNAP_POINTS}
      animationConfigs={ANIMATION}
      enablePanDownToClose
      enableContentPanningGesture={!isOverflowing}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      style={{ marginHorizontal: Math.max(0, windowSize.width - MAX_WIDTH) / 2 }}
      onAnimate={(_fromIndex, toIndex) => toIndex === 1 && openDetails()}
      onChange={index => index === 1 && openDetails()}
      onClose={onClose}
    >
      <BottomSheetView>
        <View
          role="region"
          aria-label={label}
          style={[styles.content, { maxHeight: windowSize.height * MAX_WINDOW_HEIGHT_FRACTION }]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <Touchable
            aria-label={t('map.preview.close')}
            hitSlop={SPACING.md}
            style={styles.handle}
            onPress={onClose}
          >
            <View style={styles.handleBar} />
          </Touchable>
          <ScrollView
            scrollEnabled={isOverflowing}
            tabIndex={isOverflowing ? 0 : -1}
            onLayout={({ nativeEvent }) => setVisibleSummaryHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, contentHeight) => setSummaryHeight(contentHeight)}
          >
            <PinSummary event={event} />
          </ScrollView>
          <View style={styles.buttons}>
            <ButtonRow>
              <Button
                isFlexible
                variant="outline"
                label={t('event.addAction')}
                onPress={() => navigation.navigate('AddAction', { eventId })}
              />
              <Button isFlexible label={t('map.preview.viewDetails')} onPress={openDetails} />
            </ButtonRow>
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

/** Unmounted behind another screen, so that it returns at the preview's height after a drag. */
export function PinPreview(props: PinPreviewProps): ReactNode {
  return useIsFocused() && <PreviewSheet {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: SPACING.lg, userSelect: 'none' },
  handle: {
    height: HANDLE_HEIGHT,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.chipBorder,
  },
  buttons: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
}));
