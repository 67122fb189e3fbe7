import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useZodForm } from '../../hooks/useZodForm';
import {
  Button,
  Chip,
  ChipRow,
  FormField,
  SectionLabel,
  Sheet,
} from '../common';
import { presetPeriod, presets, TypedDays, type Period } from './period';

const presetNames = Object.keys(presets) as (keyof typeof presets)[];

interface PeriodSheetProps {
  period: Period;
  onChange(period: Period): void;
  onClose(): void;
}

export function PeriodSheet({ period, onChange, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { clock } = useClient();
  const form = useZodForm(TypedDays, { first: '', last: '' });
  const choose = (chosen: Period) => {
    onChange(chosen);
    onClose();
  };

  return (
    <Sheet visible title={t('records.period.title')} onClose={onClose}>
      <ChipRow wrap label={t('records.period.title')}>
        {presetNames
          .map(name => presetPeriod(name, clock.now()))
          .map(each => (
            <Chip
              key={each.label}
              single
              label={each.label}
              selected={each.label === period.label}
              onPress={() => choose(each)}
            />
          ))}
      </ChipRow>
      <SectionLabel>{t('records.period.custom')}</SectionLabel>
      {(['first', 'last'] as const).map(name => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`records.period.${name}`)}
          placeholder={t('records.period.pattern')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      ))}
      <Button
        label={t('records.period.apply')}
        onPress={form.handleSubmit(choose)}
      />
    </Sheet>
  );
}
