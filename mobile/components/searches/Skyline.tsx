import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '@/constants/palette';

const FAR =
  'M-200 150V110h230V84h22v66zM52 150V70h20v80zM78 150V96h30v54zM246 150l16-104 16 104zM284 150V80h24v70zM314 150V100h236v50z';
const NEAR = 'M-200 150v-22h210l18-14 18 14h14l18-14 18 14h158l18-14 18 14h14l18-14 18 14h210v22z';
const HOUSE = 'M141 150v-46l34-27 14 11V78h9v17l11 9v46z';
const WINDOWS = 'M151 110h12v12h-12zM187 110h12v12h-12zM169 126h12v24h-12z';
const JOURNEYS = 'M62 62Q104 8 160 72M296 72Q246 -6 192 66';

/** Two journeys that meet at one home. */
export function Skyline(): ReactElement {
  return (
    <Svg width="100%" height={150} viewBox="0 0 350 150" aria-hidden>
      <Path d={FAR} fill={palette.navyRaised} />
      <Path d={NEAR} fill={palette.navy} />
      <Path
        d={JOURNEYS}
        fill="none"
        stroke={palette.goldLight}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <Circle cx={62} cy={62} r={5} fill={palette.onNavy} />
      <Circle cx={296} cy={72} r={5} fill={palette.onNavy} />
      <Path d={HOUSE} fill={palette.gold} />
      <Path d={WINDOWS} fill={palette.navy} />
    </Svg>
  );
}
