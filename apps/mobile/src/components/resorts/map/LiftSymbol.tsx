import type { LiftType } from '@traccia/domain/trailMaps';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, radii } from '../../../theme';
import { LIFT_ICONS } from '../../map/liftIcons';
import { Icon } from '../../ui';
import type { FeatureStatus } from './featureStatus';

export const LIFT_SYMBOL_SIZE = 22;

const FILL_COLORS = {
  open: mapColors.openLift,
  closed: mapColors.closedLift,
  unknown: mapColors.casing,
};

/** Green when open, a grey cross when closed, and hollow when the status is unknown. */
export function LiftSymbol({
  type,
  status,
}: {
  type: LiftType;
  status: FeatureStatus;
}): ReactElement {
  const foreground = status === 'unknown' ? mapColors.lift : mapColors.casing;
  return (
    <View
      style={[styles.symbol, { backgroundColor: FILL_COLORS[status], borderColor: foreground }]}
    >
      <Icon name={status === 'closed' ? 'close' : LIFT_ICONS[type]} size={13} tint={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    width: LIFT_SYMBOL_SIZE,
    height: LIFT_SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
