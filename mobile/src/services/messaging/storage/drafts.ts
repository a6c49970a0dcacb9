import * as z from 'zod';
import { EMPTY_DRAFT } from '../initial-state';
import type { Draft } from '../types';
import type { AccountStorage } from './account-storage';

const storedDraft = z.object({
  text: z.string(),
  tracked: z.boolean(),
  imageUri: z.string().optional(),
  pinUntil: z.number().optional(),
});

export class Drafts {
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly onChange: (conversationId: string) => void
  ) {}

  async restore(): Promise<void> {
    for (const id of await this.storage.ids('draft')) {
      const draft = await this.storage.read('draft', id, storedDraft);
      if (draft) this.drafts.set(id, draft);
    }
  }

  get(conversationId: string): Draft {
    return this.drafts.get(conversationId) ?? EMPTY_DRAFT;
  }

  save(conversationId: string, draft: Draft): void {
    if (draft.text === '' && !draft.imageUri) {
      this.drafts.delete(conversationId);
      void this.storage.remove('draft', conversationId);
    } else {
      this.drafts.set(conversationId, draft);
      // With no room even after the cache has gone, it lasts as long as the app runs.
      this.storage.write('draft', conversationId, JSON.stringify(draft)).catch(() => {});
    }
    this.onChange(conversationId);
  }
}
