import type { DesignSource } from '@/artwork/engine/designSource';

export const LAYERED_DESIGNS: DesignSource[] = [];
