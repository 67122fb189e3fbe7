import { useTranslation } from 'react-i18next';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useTheme } from '../../theme';
import { Dot, SelectRow } from '../common';

interface AgencySelectProps {
  value: string | null;
  onChange(agencyId: string | null): void;
}

export function AgencySelect(props: AgencySelectProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const none = {
    id: null,
    name: t('common.noAgency'),
    color: colors.neutral.mark,
  };
  const options = [...useAgencyList(), none].map(({ id, name, color }) => ({
    value: id,
    title: name,
    left: <Dot color={color} size={16} />,
  }));
  return (
    <SelectRow
      {...props}
      icon="local-police"
      title={t('settings.profile.agency')}
      options={options}
    />
  );
}
