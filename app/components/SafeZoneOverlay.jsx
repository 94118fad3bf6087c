import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { colors } from "../theme";
import { denormalizeRect } from "../utils/normalizedRect";
import { getSafeZones } from "../utils/safeZones";
import styles from "./SafeZoneOverlay.styles";

const SHADE_OPACITY = 0.42;

function getZonePath({ shape, rect }, bounds) {
  const { x, y, width, height } = denormalizeRect(rect, bounds);
  if (shape === "rect") return `M${x} ${y}h${width}v${height}h${-width}z`;
  const halfArc = `a${width / 2} ${height / 2} 0 1 0`;
  return `M${x} ${y + height / 2}${halfArc} ${width} 0${halfArc} ${-width} 0z`;
}

/** Shades what the platform covers or trims in a crop frame of the given size. Touches pass through. */
export default function SafeZoneOverlay({ presetId, width, height }) {
  const zones = getSafeZones(presetId);
  if (!zones) return null;

  const bounds = { x: 0, y: 0, width, height };
  const visiblePath = getZonePath(zones.visibleRegion, bounds);
  const obstaclePaths = zones.obstacles.map((zone) =>
    getZonePath(zone, bounds),
  );

  return (
    <View aria-hidden style={[styles.overlay, { width, height }]}>
      <Svg width={width} height={height}>
        <G fill={colors.background} opacity={SHADE_OPACITY}>
          <Path
            d={`M0 0H${width}V${height}H0z${visiblePath}`}
            fillRule="evenodd"
          />
          {obstaclePaths.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
        <Path
          d={[visiblePath, ...obstaclePaths].join("")}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.85}
          strokeDasharray="4 4"
        />
      </Svg>
    </View>
  );
}
