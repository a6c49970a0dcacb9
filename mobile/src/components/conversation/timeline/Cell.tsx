import type { ComponentType } from 'react';

/** What holds each row. On a phone, the list's own. */
const Cell: ComponentType | undefined = undefined;
export default Cell;
