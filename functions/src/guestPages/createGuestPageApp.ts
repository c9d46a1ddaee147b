import { Hono } from 'hono';
import type { Dependencies } from '@/functions/src/dependencies';

export function createGuestPageApp(dependencies: Dependencies): Hono {
  return new Hono().get('/', (context) => context.text(dependencies.getNow()));
}
