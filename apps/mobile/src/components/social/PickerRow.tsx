import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { CardItem, ListRow, RadioRow, Sheet, type IconName } from '../ui';

interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface PickerRowProps<Value> {
  label: string;
  icon: IconName;
  /** Shown while no option has `value`. */
  placeholder?: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function PickerRow<Value extends string | null>({
  label,
  icon,
  placeholder,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        leading={selectedOption?.leading}
        title={selectedOption?.title ?? placeholder ?? label}
        subtitle={selectedOption && (selectedOption.subtitle ?? label)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} isScrollable={false} title={label} onClose={() => setIsOpen(false)}>
        <FlatList
          data={options}
          keyExtractor={(option) => String(option.value)}
          contentContainerStyle={styles.list}
          renderItem={({ item: { value: optionValue, ...content }, index }) => (
            <CardItem index={index} itemCount={options.length}>
              <RadioRow
                {...content}
                isSelected={optionValue === value}
                onPress={() => {
                  onChange(optionValue);
                  setIsOpen(false);
                }}
              />
            </CardItem>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
