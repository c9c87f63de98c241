import { G, Path } from 'react-native-svg';

// Distances in metres from the centre of the court.
const BASELINE = 23.77 / 2;
const DOUBLES_SIDELINE = 10.97 / 2;
const SINGLES_SIDELINE = 8.23 / 2;
const SERVICE_LINE = 6.4;
const NET_POST = DOUBLES_SIDELINE + 0.914;

const LINES_PATH = [
  `M${-BASELINE} ${-DOUBLES_SIDELINE}H${BASELINE}V${DOUBLES_SIDELINE}H${-BASELINE}Z`,
  `M${-BASELINE} ${-SINGLES_SIDELINE}H${BASELINE}`,
  `M${-BASELINE} ${SINGLES_SIDELINE}H${BASELINE}`,
  `M${-SERVICE_LINE} ${-SINGLES_SIDELINE}V${SINGLES_SIDELINE}`,
  `M${SERVICE_LINE} ${-SINGLES_SIDELINE}V${SINGLES_SIDELINE}`,
  `M${-SERVICE_LINE} 0H${SERVICE_LINE}`,
].join('');
const NET_PATH = `M0 ${-NET_POST}V${NET_POST}`;

/** A court centred on (`x`, `y`) of the parent SVG. `scale` is SVG units per metre. */
export function CourtLines({ x, y, scale, rotationDegrees, lineWidth, color, opacity }) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
    >
      <Path d={LINES_PATH} strokeWidth={lineWidth / scale} />
      <Path d={NET_PATH} strokeWidth={(2 * lineWidth) / scale} />
    </G>
  );
}
