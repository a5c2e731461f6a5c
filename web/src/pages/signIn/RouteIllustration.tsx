import { mdiCheck, mdiStorefrontOutline } from '@mdi/js';
import { colors } from '@shelfroute/core/theme';

const BLOCK_COLUMNS = [0, 92, 184, 276, 368];
const BLOCK_ROWS = [0, 72, 144, 216];
const STOPS = [
  { x: 86, y: 210, icon: mdiCheck, color: colors.success },
  { x: 178, y: 138, icon: mdiCheck, color: colors.success },
  { x: 270, y: 66, icon: mdiStorefrontOutline, color: colors.primary },
  { x: 362, y: 138, icon: mdiStorefrontOutline, color: colors.navy },
];

/** A worker's route through town blocks, with two outlets done and two to go. */
export function RouteIllustration() {
  return (
    <svg viewBox="0 0 448 276" aria-hidden>
      <g fill={colors.surface} opacity={0.07}>
        {BLOCK_ROWS.flatMap((y) =>
          BLOCK_COLUMNS.map((x) => (
            <rect key={`${x} ${y}`} x={x} y={y} width={80} height={60} rx={12} />
          )),
        )}
      </g>
      <g fill="none" stroke={colors.surface} strokeWidth={4} strokeLinecap="round">
        <path d="M2 210h164q12 0 12-12V78q0-12 12-12h80" />
        <path d="M270 66h80q12 0 12 12v120q0 12 12 12h72" strokeDasharray="0 10" />
      </g>
      {STOPS.map(({ x, y, icon, color }) => (
        <g key={x} transform={`translate(${x} ${y})`}>
          <circle r={21} fill={color} stroke={colors.surface} strokeWidth={3} />
          <path d={icon} transform="translate(-12 -12)" fill={colors.surface} />
        </g>
      ))}
    </svg>
  );
}
