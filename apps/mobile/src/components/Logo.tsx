import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '../theme';

interface LogoProps {
  size: number;
}

/** A blue guard rail above a yellow toe board. */
export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={20} fill={fixedColors.white} />
      <Rect x={14} y={19} width={56} height={7} rx={3.5} fill={fixedColors.brandBlue} />
      <Path d="M20 25h7v12h30V25h7v29h-7V42H27v12h-7z" fill={fixedColors.brandBlue} />
      <Rect x={14} y={52.5} width={56} height={14} rx={3.5} fill={fixedColors.brandYellow} />
    </Svg>
  );
}
