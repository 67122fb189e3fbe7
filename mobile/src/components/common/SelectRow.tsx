import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ChoiceRow, LinkRow } from './Row';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  left?: ReactNode;
}

interface SelectRowProps<Value> {
  title: string;
  icon: IconName;
  value: Value | undefined;
  options: SelectOption<Value>[];
  onChange(value: Value): void;
}

/** A row that shows a choice, and opens a sheet to change it. */
export function SelectRow<Value extends string | number | null>({
  title,
  icon,
  value,
  options,
  onChange,
}: SelectRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        subtitle={chosen?.title}
        onPress={() => setOpen(true)}
      />
      <Sheet flush visible={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value: optionValue, ...row }) => (
            <ChoiceRow
              key={optionValue}
              {...row}
              selected={optionValue === value}
              onPress={() => {
                setOpen(false);
                onChange(optionValue);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
