import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../theme';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

const MATERIAL_PREFIX = 'material:';

/** An Ionicons name, or a MaterialCommunityIcons name such as `material:ski`. */
export type IconName = IoniconName | `${typeof MATERIAL_PREFIX}${MaterialIconName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour from a tone or the map palette. Overrides `color`. */
  tint?: string;
}

/** Decorative: the control or text beside an icon carries its accessible label. */
export function Icon({ name, size = 20, color = 'onSurface', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const props = { size, color: tint ?? colors[color], 'aria-hidden': true };
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialIconName;
    return <MaterialCommunityIcons name={materialName} {...props} />;
  }
  return <Ionicons name={name as IoniconName} {...props} />;
}
