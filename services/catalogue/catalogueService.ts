import { z } from 'zod';
import { addDesignUrls, indexEntrySchema } from '@/domain/catalogueIndex';
import {
  designSchema,
  designTemplateSchema,
  type Design,
  type DesignTemplate,
} from '@/domain/design';
import type { Query } from '@/services/query';
import type { CatalogueService } from '@/services/services';

const TIMEOUT_MS = 20_000;

/** A design of a category or a collection that this release does not know is left out. */
function parseIndex(json: unknown, baseUrl: string): Design[] {
  const entries = z.array(indexEntrySchema.nullable().catch(null)).parse(json);
  return entries.filter((entry) => entry !== null).map((entry) => addDesignUrls(entry, baseUrl));
}

async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.json();
}

/** Subscribers share one request. It is repeated only after it has failed. */
function createHttpQuery<Data>(
  baseUrl: string,
  path: string,
  schema: z.ZodType<Data>,
  parseResponse = (json: unknown): Data => schema.parse(json),
): Query<Data> {
  let request: Promise<Data> | null = null;
  return {
    cacheKey: path,
    schema,
    subscribe(observer) {
      let isSubscribed = true;
      request ??= fetchJson(`${baseUrl}/${path}`).then(parseResponse);
      request.then(
        (data) => {
          if (isSubscribed) observer.onData(data);
        },
        (error: unknown) => {
          request = null;
          if (isSubscribed) observer.onError(error);
        },
      );
      return () => {
        isSubscribed = false;
      };
    },
  };
}

export function createCatalogueService(baseUrl: string): CatalogueService {
  // Android's AsyncStorage cannot read a value of the index's size.
  const designsQuery = {
    ...createHttpQuery(baseUrl, 'index.json', z.array(designSchema), (json) =>
      parseIndex(json, baseUrl),
    ),
    isMemoryOnly: true,
  };
  const templateQueries = new Map<string, Query<DesignTemplate>>();

  return {
    queryDesigns: () => designsQuery,
    queryTemplate(designId) {
      const query =
        templateQueries.get(designId) ??
        createHttpQuery(baseUrl, `designs/${designId}/template.json`, designTemplateSchema);
      templateQueries.set(designId, query);
      return query;
    },
  };
}
