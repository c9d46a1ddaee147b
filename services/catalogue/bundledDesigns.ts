import { Asset } from 'expo-asset';
import { BUNDLED_DESIGNS } from '@/artwork/generated/bundled';
import type { Design, DesignTemplate } from '@/domain/design';

/** The designs that ship inside the app, so that a draft can start without a connection. */
export const bundledDesigns: Design[] = BUNDLED_DESIGNS.map(({ design, thumbnailAsset }) => ({
  ...design,
  svgTemplateUrl: '',
  thumbUrl: Asset.fromModule(thumbnailAsset).uri,
}));

const bundledTemplates: DesignTemplate[] = BUNDLED_DESIGNS.map(({ template, artAsset }) => ({
  ...template,
  artUrl: Asset.fromModule(artAsset).uri,
}));

export function findBundledDesign(designId: string): Design | undefined {
  return bundledDesigns.find((design) => design.id === designId);
}

export function findBundledTemplate(designId: string): DesignTemplate | undefined {
  return bundledTemplates.find((template) => template.designId === designId);
}
