// A browser zooms the whole page.
export { Fragment as default } from 'react';
