import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../theme/theme';
import { Icon, type IconGlyph } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives a gloved finger a far larger target than the track. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={styles.thumb}>
        {value && <Icon glyph={Check} color={colors.text.link} size={16} />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary.fill },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
}));
