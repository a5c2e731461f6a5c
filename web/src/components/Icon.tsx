interface IconProps {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ path, size = 20, color = 'currentColor' }: IconProps) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flexShrink: 0 }} aria-hidden>
      <path d={path} fill={color} />
    </svg>
  );
}
