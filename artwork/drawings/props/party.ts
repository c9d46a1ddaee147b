import { createCake, createGift } from '@/artwork/drawings/scenery/party';
import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';

const { coral, rose, teal, white, yellow } = COLORS;

function createBalloon(color: string, rotation: number): Part {
  return {
    parts: {
      string: { line: '0,0 -8,-130 0,-270', stroke: white, width: 2.5 },
      knot: { shape: '-9,-258! 0,-276! 9,-258!', fill: color },
      balloon: { shape: '0,-270! -54,-340 -40,-408 40,-408 54,-340', fill: color, shadowWidth: 12 },
      glint: { line: '16,-400 30,-388 36,-370', stroke: white, width: 6, opacity: 0.6 },
    },
    rotation,
    scale: 1.16 - Math.abs(rotation) / 80,
  };
}

export const BIRTHDAY_CAKE: Prop = {
  id: 'birthday-cake',
  drawing: { cake: { parts: createCake({ color: rose, candleCount: 3 }), scale: 1.6 } },
};

export const GIFT_STACK: Prop = {
  id: 'gift-stack',
  drawing: {
    lower: { parts: createGift(coral), scale: 1.8 },
    upper: { parts: createGift(yellow), offset: [6, -128], rotation: 6, scale: 1.2 },
    side: { parts: createGift(teal), offset: [92, 8], scale: 1.05 },
  },
};

export const BALLOON_BUNCH: Prop = {
  id: 'balloon-bunch',
  drawing: {
    balloons: [createBalloon(teal, -13), createBalloon(yellow, 13), createBalloon(coral, 0)],
  },
};
