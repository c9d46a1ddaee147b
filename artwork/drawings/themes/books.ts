import {
  novelsAndTea,
  openNovel,
  readingGlasses,
  shelvedNovels,
} from '@/artwork/drawings/subjects/books';
import { star } from '@/artwork/drawings/subjects/party';
import { roseTeacup } from '@/artwork/drawings/subjects/teaChina';
import type { Theme } from '@/artwork/engine/layouts/layout';

export const BOOKS_THEME: Theme = {
  name: 'Books',
  tags: ['book club', 'reading', 'library', 'literary'],
  primarySubject: novelsAndTea,
  focalSubjects: [openNovel, shelvedNovels, roseTeacup, readingGlasses],
  fillers: [star],
};
