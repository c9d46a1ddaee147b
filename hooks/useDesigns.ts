import { useMemo } from 'react';
import type { Design, DesignTemplate } from '@/domain/design';
import {
  bundledDesigns,
  findBundledDesign,
  findBundledTemplate,
} from '@/services/catalogue/bundledDesigns';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

/** Returns the catalogue, or the recently opened and the bundled designs if it is unreachable. */
export function useDesigns(): QueryState<Design[]> {
  const { catalogue } = useServices();
  const index = useQuery(useMemo(() => catalogue.queryDesigns(), [catalogue]));
  const recentDesigns = usePreferenceStore((preferences) => preferences.recentDesigns);
  const localDesigns = useMemo(
    () => [...recentDesigns.filter(({ id }) => !findBundledDesign(id)), ...bundledDesigns],
    [recentDesigns],
  );
  return { ...index, data: index.problem ? localDesigns : index.data };
}

export function useDesignTemplate(designId: string): QueryState<DesignTemplate> {
  const { catalogue } = useServices();
  const bundledTemplate = findBundledTemplate(designId);
  const template = useQuery(
    useMemo(() => catalogue.queryTemplate(designId), [catalogue, designId]),
    !bundledTemplate,
  );
  return { ...template, data: bundledTemplate ?? template.data };
}
