/** @jsxImportSource hono/jsx */
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { getRefusalReason } from '@/domain/refusal';
import {
  NotFoundPage,
  RefusalPage,
  ServerErrorPage,
} from '@/functions/src/guestPages/views/ErrorPages';
import { logError } from '@/functions/src/logging/logError';

export async function renderNotFound(context: Context): Promise<Response> {
  context.status(404);
  return context.render(<NotFoundPage />);
}

export async function renderError(error: Error, context: Context): Promise<Response> {
  if (error instanceof HTTPException) return error.getResponse();
  const reason = getRefusalReason(error);
  if (reason === 'eventNotFound') return renderNotFound(context);
  if (reason === 'linkClosed' || reason === 'addressUnverified') {
    context.status(403);
    return context.render(<RefusalPage reason={reason} />);
  }
  logError(error);
  context.status(500);
  return context.render(<ServerErrorPage />);
}
