import { COLORS } from '@/artwork/engine/characters/palette';
import type { DesignDefinition } from '@/domain/design';

const { butter, cocoa, coral, cream, forest, orange, red, sky, teal, yellow } = COLORS;

export interface DinoRoarPalette {
  isNight?: boolean;
  /** From top to bottom. */
  skyGradient: string[];
  cloud: string;
  haze: string;
  volcano: string;
  farHills: string;
  nearHills: string;
  ground: string;
  pebbles: string;
  grass: string;
  palm: string;
  fern: string;
  hedge: string;
  hedgeBack: string;
  tyrannosaurus: string;
  brachiosaurus: string;
  triceratops: string;
  /** One colour per letter. */
  headline: string[];
  headlineShadow: string;
  title: string;
  details: string;
}

export interface DinoRoarColorway extends Pick<
  DesignDefinition,
  'id' | 'colorway' | 'colors' | 'tags'
> {
  /** Completes the alt text. */
  settingDescription: string;
  palette: DinoRoarPalette;
}

export const DINO_ROAR_COLORWAYS: DinoRoarColorway[] = [
  {
    id: 'dino-roar',
    colorway: { name: 'Sunrise', swatch: ['#fbd9a8', '#2f7d5f'] },
    colors: { envelope: '#226a4e', liner: '#fdeab8', accent: '#e9a93a', tint: '#fdf3e1' },
    tags: ['sunrise', 'orange', 'desert'],
    settingDescription: 'in a desert at sunrise',
    palette: {
      skyGradient: ['#fff5df', '#fff0d4', '#fbcfa6', '#fbcfa6'],
      cloud: '#fbdcbd',
      haze: '#f7b48c',
      volcano: '#bd8290',
      farHills: '#f2b596',
      nearHills: '#f3c48f',
      ground: '#f8dda2',
      pebbles: '#dfab68',
      grass: '#a9a85c',
      palm: '#3f9070',
      fern: teal,
      hedge: '#245c4e',
      hedgeBack: '#69ab72',
      tyrannosaurus: '#58b08a',
      brachiosaurus: '#72a9d8',
      triceratops: '#f6a844',
      headline: [red, orange, teal, '#f2ae2c', coral],
      headlineShadow: '#f5d6ac',
      title: forest,
      details: cocoa,
    },
  },
  {
    id: 'dino-roar-jungle',
    colorway: { name: 'Jungle', swatch: ['#c4e8c8', '#1f6b60'] },
    colors: { envelope: '#1b6258', liner: '#e9f5d8', accent: '#ee9440', tint: '#eaf6ea' },
    tags: ['jungle', 'green', 'mint'],
    settingDescription: 'in a green jungle clearing',
    palette: {
      skyGradient: ['#f1f9e6', '#e6f5df', '#bce5cb', '#bce5cb'],
      cloud: '#cdebd3',
      haze: '#93d2b4',
      volcano: '#6f9fa3',
      farHills: '#8fccaa',
      nearHills: '#a9d596',
      ground: '#d3e7a4',
      pebbles: '#9fc377',
      grass: '#5b9d68',
      palm: '#2f8468',
      fern: '#2f8f72',
      hedge: '#17544d',
      hedgeBack: '#4f9f74',
      tyrannosaurus: '#35a39c',
      brachiosaurus: '#f7c64e',
      triceratops: '#f6a844',
      headline: ['#1f7d6c', orange, '#5aa653', '#f0ac2a', coral],
      headlineShadow: '#c2e2bf',
      title: '#1b6258',
      details: '#2c4740',
    },
  },
  {
    id: 'dino-roar-blossom',
    colorway: { name: 'Blossom', swatch: ['#fbcdd6', '#a8407a'] },
    colors: { envelope: '#9c356f', liner: '#fde6ea', accent: '#ee8fae', tint: '#fdeff2' },
    tags: ['blossom', 'pink', 'pastel'],
    settingDescription: 'among pink hills',
    palette: {
      skyGradient: ['#fff3f1', '#fee8ea', '#fbc6d3', '#fbc6d3'],
      cloud: '#fbd3dd',
      haze: '#f5a5be',
      volcano: '#a985c4',
      farHills: '#eba3c2',
      nearHills: '#f6b8c4',
      ground: '#fddcd2',
      pebbles: '#eeaba9',
      grass: '#c97fa2',
      palm: '#48a596',
      fern: '#48a596',
      hedge: '#7f2f62',
      hedgeBack: '#d9739f',
      tyrannosaurus: '#6cc4b0',
      brachiosaurus: '#b59ae0',
      triceratops: '#fac766',
      headline: ['#d9487f', coral, '#9a72cc', '#f2ae2c', '#3aa99c'],
      headlineShadow: '#f8cbd4',
      title: '#9c356f',
      details: '#5c3550',
    },
  },
  {
    id: 'dino-roar-midnight',
    colorway: { name: 'Midnight', swatch: ['#8f9be6', '#232a66'] },
    colors: { envelope: '#283070', liner: '#e6e9fb', accent: '#e9b23f', tint: '#eceefb' },
    tags: ['midnight', 'night', 'blue', 'navy', 'moon', 'stars', 'sleepover'],
    settingDescription: 'under the moon and stars',
    palette: {
      isNight: true,
      skyGradient: ['#1b2254', '#2a3274', '#6a62b4', '#6a62b4'],
      cloud: '#3d458c',
      haze: '#7a72c4',
      volcano: '#8f79bd',
      farHills: '#474a98',
      nearHills: '#6368b8',
      ground: '#8f95d8',
      pebbles: '#6f74c0',
      grass: '#a6b8ee',
      palm: '#35948a',
      fern: '#5cc6bc',
      hedge: '#1a2150',
      hedgeBack: '#33708e',
      tyrannosaurus: '#62c79a',
      brachiosaurus: '#8fcaf0',
      triceratops: '#f9b44e',
      headline: [coral, yellow, '#6fd3c3', '#f59ac0', sky],
      headlineShadow: '#12173d',
      title: butter,
      details: cream,
    },
  },
];
