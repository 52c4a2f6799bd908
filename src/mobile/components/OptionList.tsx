import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorPair } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Divider } from './Card';
import { Icon, type IconGlyph } from './Icon';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconGlyph;
  iconColors?: ColorPair;
}

interface OptionListProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Checkboxes instead of radio buttons. */
  isMultiple?: boolean;
  onPress(value: Value): void;
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function OptionList<Value extends string | number>({
  label,
  options,
  selectedValues,
  isMultiple,
  onPress,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [checkedIcon, uncheckedIcon] = isMultiple ? [SquareCheck, Square] : [CircleCheck, Circle];
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option, index) => {
        const isChecked = selectedValues.includes(option.value);
        return (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <ListRow
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isChecked}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              iconColors={option.iconColors}
              trailing={
                <Icon
                  glyph={isChecked ? checkedIcon : uncheckedIcon}
                  color={isChecked ? colors.text.link : colors.controlBorder}
                  size={24}
                />
              }
              onPress={() => onPress(option.value)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
