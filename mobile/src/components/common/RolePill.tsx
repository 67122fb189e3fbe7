import type { Role } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Pill } from './Pill';

const tones: Record<Role, Tone> = {
  admin: 'primary',
  member: 'neutral',
  guest: 'warning',
};

export function RolePill({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.role.${role}`)} tone={tones[role]} />;
}
