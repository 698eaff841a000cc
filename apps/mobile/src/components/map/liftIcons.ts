import type { LiftType } from '@traccia/domain/trailMaps';
import type { IconName } from '../ui';

export const LIFT_ICONS: Record<LiftType, IconName> = {
  chair: 'material:seat-recline-normal',
  gondola: 'material:gondola',
  drag: 'material:slope-uphill',
  cable: 'material:gondola',
};
