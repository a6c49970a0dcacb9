import type { ReactNode } from 'react';
import Banner from './Banner';

/** A form's failure that belongs to no one field. */
export default function FormError({ message }: { message: string | undefined }): ReactNode {
  return message ? <Banner rounded tone="red" icon="alert-circle" text={message} /> : null;
}
