const day = {
  sky: '#3255A4',
  light: '#FFB511',
  air: '#FFFDF8',
  ridge: '#00838A',
  hill: '#67B346',
  vines: '#2F7D3B',
  trees: '#00A95C',
  wall: '#FFFDF8',
  stone: '#FFB511',
  roof: '#F15060',
  farWater: '#62A8E5',
  nearWater: '#3F86CF',
};

export type SceneColors = typeof day;

const night: SceneColors = {
  sky: '#22275C',
  light: '#FFE9A8',
  air: '#A9B3E0',
  ridge: '#1F4F63',
  hill: '#2F6B5A',
  vines: '#1F4F45',
  trees: '#22604F',
  wall: '#C9CDE8',
  stone: '#A98A4E',
  roof: '#8E3E58',
  farWater: '#34508F',
  nearWater: '#283F78',
};

export const SCENE_COLORS = {
  day,
  calm: { ...day, sky: '#6B55B0' },
  storm: { ...day, sky: '#C9384A' },
  night,
  nightStorm: { ...night, sky: '#7A2238' },
} satisfies Record<string, SceneColors>;

export const RIG_COLORS = {
  sock: '#FF6C2F',
  stripe: '#FF48B0',
  jib: '#FFB511',
  hull: '#F15060',
} as const;
