import type { UnitStatus } from '@turnout/contract';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const statusLooks: Record<UnitStatus, { icon: IconName; tone: Tone }> = {
  available: { icon: 'person', tone: 'success' },
  en_route: { icon: 'directions-car', tone: 'primary' },
  on_scene: { icon: 'flag', tone: 'warning' },
  out_of_service: { icon: 'block', tone: 'neutral' },
};
