import { useMemo } from 'react';
import type { Design, DesignTemplate } from '@/domain/design';
import {
  bundledDesigns,
  findBundledDesign,
  findBundledTemplate,
} from '@/services/catalogue/bundledDesigns';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

/** Returns the catalogue, or only the bundled designs if it is neither reachable nor cached. */
export function useDesigns(): QueryState<Design[]> {
  const { catalogue } = useServices();
  const index = useQuery(useMemo(() => catalogue.queryDesigns(), [catalogue]));
  const designs = useMemo(
    () => index.data?.map((design) => findBundledDesign(design.id) ?? design),
    [index.data],
  );
  return { ...index, data: designs ?? (index.problem ? bundledDesigns : undefined) };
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
