import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/theme/scene-colors';

import { isNight, type Mood } from './scene-weather';

const CLOUD =
  'M334 100c-7.2 0-7.2-10.4 .8-10.4c.8-7.2 11.2-8.8 15.2-3.2c4.8-8 18.4-5.6 18.4 3.2c8-2.4 13.6 2.4 12.8 6.4c5.6-.8 7.2 4 2.4 4z';
const MOON = 'M347 60a21 21 0 1 0 16 30a18 18 0 0 1-16-30z';
const STARS = ['60 80', '130 68', '228 66', '290 64', '306 88', '378 70']
  .map((centre) => `M${centre}m-3 0h6m-3-3v6`)
  .join('');

export function Sky({ mood }: { mood: Mood }): ReactNode {
  const { light, air } = SCENE_COLORS[mood];
  if (isNight(mood)) {
    return (
      <>
        <Path d={MOON} fill={light} />
        <Path d={STARS} stroke={light} />
      </>
    );
  }
  return (
    <>
      {mood !== 'storm' && <Circle cx={340} cy={82} r={22} fill={light} />}
      <Path d={CLOUD} fill={air} />
    </>
  );
}
