import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { applyOpacity, mapColors } from '../../theme';

const FAR_RIDGE =
  'M0 262 L48 214 L84 244 L128 196 L200 262 L286 190 L322 226 L352 204 L390 246 V520 H0 Z';
const PEAK =
  'M0 372 L62 300 L98 318 L150 236 L168 246 L204 168 L252 254 L274 244 L334 326 L390 300 V520 H0 Z';
const PEAK_SHADOW =
  'M204 168 L252 254 L274 244 L334 326 L390 300 V520 H330 L262 372 L268 326 L222 262 L226 232 Z';
const TRACK =
  'M203 196 C184 222 222 232 200 258 S150 288 188 314 S246 352 186 380 S112 424 178 452';

/** A mountain that takes the place of a map until there is a position. Light in both themes, like a map. */
export function MapPlaceholder(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 520" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={mapColors.blue} stopOpacity={0.5} />
            <Stop offset={0.6} stopColor={mapColors.blue} stopOpacity={0.12} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={520} fill={`url(#${gradientId})`} />
        <Path d={FAR_RIDGE} fill={mapColors.background} />
        <Path d={FAR_RIDGE} fill={applyOpacity(mapColors.route, 0.32)} />
        <Path d={PEAK} fill={mapColors.casing} />
        <Path d={PEAK_SHADOW} fill={applyOpacity(mapColors.route, 0.12)} />
        <Path
          d={TRACK}
          fill="none"
          stroke={mapColors.route}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={178} cy={452} r={18} fill={applyOpacity(mapColors.route, 0.2)} />
        <Circle
          cx={178}
          cy={452}
          r={8.5}
          fill={mapColors.route}
          stroke={mapColors.casing}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
