import type { ReactNode } from 'react';

/** Mounted once for as long as a verified member is signed in. */
export default function MessagingHost(): ReactNode {
  return null;
}
