import { SHIRT_STRIPES, TORSO } from '@/artwork/drawings/accessories/outfits';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { brown, butter, cocoa, cream, ink, navy, red, white, yellow } = COLORS;

export const SKULL_EMBLEM: Drawing = {
  bones: {
    shape: [{ tube: '-24,0,6 24,0,6' }, { dots: '-26,-3,4.5 -26,3,4.5 26,-3,4.5 26,3,4.5' }],
    fill: white,
    offset: [0, 5],
    copies: [{ rotation: 32 }, { rotation: -32 }],
  },
  skull: {
    shape: [
      { center: [0, -3], radius: [16, 14] },
      { x: -9, y: 4, width: 18, height: 13, cornerRadius: 4 },
    ],
    fill: white,
  },
  sockets: { shape: { dots: '-6,-3,3.8 6,-3,3.8' }, fill: ink },
  smile: { line: '-5,7 0,10 5,7', stroke: ink, width: 1.8 },
};

export function createCaptainHat(color: string): Drawing {
  return {
    crown: {
      shape: '-108,14! -98,-20 -64,-36 -42,-72 0,-86 42,-72 64,-36 98,-20 108,14! 0,10',
      fill: color,
      shadowWidth: 7,
    },
    braid: {
      line: '-108,12 -98,-20 -64,-36 -42,-72 0,-86 42,-72 64,-36 98,-20 108,12',
      stroke: yellow,
      width: 7,
    },
    emblem: { parts: SKULL_EMBLEM, offset: [0, -36], scale: 1.15 },
  };
}

export function createHeadscarf(color: string): Drawing {
  return {
    ends: {
      shape: ['-76,24! -104,-6 -130,0! -108,24', '-76,24! -112,32 -122,58! -92,52'],
      fill: getShadowColor(color, 0.5),
    },
    cap: {
      shape: '-84,36! -62,-4 0,-22 62,-4 84,34! 0,22',
      fill: color,
      shadowWidth: 6,
      markings: {
        spots: {
          shape: { dots: '-56,14,6 -28,-4,6 -6,12,5 20,-8,6 42,12,6 66,16,4' },
          fill: cream,
        },
      },
    },
  };
}

export function createSailorKerchief(color: string): Drawing {
  return {
    ends: {
      shape: ['0,8! -22,22 -24,44! -4,30', '0,8! 22,20 28,42! 6,30'],
      fill: getShadowColor(color, 0.4),
    },
    band: {
      shape: [{ tube: '-36,-6,15 0,5,18 36,-6,15' }, { center: [0, 9], radius: 10 }],
      fill: color,
      shadowWidth: 4,
    },
  };
}

export function createCaptainCoat(color: string): Outfit {
  return {
    sleeveColor: color,
    trouserColor: cream,
    shoeColor: cocoa,
    torso: {
      shirt: {
        shape: TORSO,
        fill: white,
        shadowWidth: 6,
        markings: { belt: { line: '-60,-98 0,-92 60,-98', stroke: cocoa, width: 16 } },
      },
      buckle: {
        line: { x: -8, y: -101, width: 20, height: 17, cornerRadius: 3 },
        stroke: yellow,
        width: 4.5,
      },
      coat: {
        shape: '16,-198! 36,-196 58,-140 76,-56! 34,-50! 22,-130',
        fill: color,
        shadowWidth: 6,
        markings: {
          braid: { line: '16,-198 22,-130 34,-52! 76,-58', stroke: yellow, width: 9 },
          buttons: { shape: { dots: '38,-150,4.5 41,-126,4.5 45,-102,4.5' }, fill: yellow },
        },
        copies: [{}, { isFlipped: true }],
      },
    },
  };
}

export function createDeckhandOutfit({
  shirtColor,
  sashColor,
}: {
  shirtColor: string;
  sashColor: string;
}): Outfit {
  return {
    trouserColor: navy,
    torso: {
      shirt: {
        shape: TORSO,
        fill: shirtColor,
        shadowWidth: 8,
        markings: {
          stripes: SHIRT_STRIPES,
          breeches: { shape: '-70,-96! 70,-96! 70,-40! -70,-40!', fill: navy },
        },
      },
      sash: {
        shape: [{ tube: '-54,-102,17 0,-93,20 54,-102,17' }, '-44,-98! -72,-76 -72,-48! -50,-68'],
        fill: sashColor,
        shadowWidth: 4,
      },
    },
  };
}

export const BRASS_SPYGLASS: Drawing = {
  spyglass: {
    rotation: -52,
    parts: {
      eyepiece: {
        shape: { x: -34, y: -8, width: 60, height: 16, cornerRadius: 3 },
        fill: yellow,
        shadowWidth: 3,
      },
      barrel: { shape: '16,-12! 86,-17! 86,17! 16,12!', fill: brown, shadowWidth: 5 },
      rings: { line: ['18,-12 18,12', '86,-17 86,17'], stroke: yellow, width: 9 },
    },
  },
};

export const POCKET_MAP: Drawing = {
  map: {
    offset: [34, -34],
    rotation: 8,
    parts: {
      sheet: {
        shape: '-46,-40! -14,-34! 18,-42! 50,-34! 48,38! 18,30! -14,38! -48,32!',
        fill: '#f8e2ae',
        shadowWidth: 6,
      },
      route: { line: '-32,18 -18,-14 4,12 22,-6', stroke: cocoa, width: 3, dashArray: '4 7' },
      cross: { line: ['22,-24 38,-8', '38,-24 22,-8'], stroke: red, width: 5 },
    },
  },
};

export const CHEESE_RATION: Drawing = {
  rind: { shape: '-8,-40! 40,-66! 66,-44!', fill: butter, outset: 2 },
  wedge: {
    shape: '-8,-40! 66,-44! 66,-6! -8,-4!',
    fill: yellow,
    outset: 2,
    markings: { holes: { shape: { dots: '12,-24,7 38,-14,5 52,-32,6' }, fill: '#dd9630' } },
  },
};
