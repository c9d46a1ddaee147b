import { paintCollage } from './collage';
import { paintEmbroidery } from './embroidery';
import { paintFoil } from './foil';
import { paintGouache } from './gouache';
import { paintLetterpress } from './letterpress';
import { paintLinocut } from './linocut';
import { paintPaperCut } from './paperCut';
import { paintRisograph } from './risograph';
import { paintWatercolour } from './watercolour';

/** Each key is also the name of the technique's module, which motif fingerprints include. */
export const PAINTERS = {
  watercolour: paintWatercolour,
  gouache: paintGouache,
  paperCut: paintPaperCut,
  linocut: paintLinocut,
  risograph: paintRisograph,
  foil: paintFoil,
  embroidery: paintEmbroidery,
  letterpress: paintLetterpress,
  collage: paintCollage,
};
export type TechniqueId = keyof typeof PAINTERS;
