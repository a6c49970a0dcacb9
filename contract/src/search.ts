import { optionalText } from './fields';
import { pageQuery } from './http';

/** The query of a paged list that is narrowed by typed words. */
export const searchQuery = pageQuery.extend({ q: optionalText('The search', 100).default('') });
