import {
  ITEM_LEVELS,
  ITEM_STATUSES,
  type ItemLevel,
  type ItemStatus,
} from '@campus/contract/responsibility';
import type { Tone } from '@/theme';

export const LEVEL_LABELS: Record<ItemLevel, string> = {
  school: 'School level',
  college: 'College level',
};

export const STATUS_LOOKS: Record<ItemStatus, { label: string; tone: Tone }> = {
  planned: { label: 'Planned', tone: 'grey' },
  building: { label: 'Building', tone: 'yellow' },
  live: { label: 'Live', tone: 'green' },
  improving: { label: 'Improving', tone: 'blue' },
};

export const LEVEL_CHOICES = ITEM_LEVELS.map(value => ({ value, label: LEVEL_LABELS[value] }));
export const STATUS_CHOICES = ITEM_STATUSES.map(value => ({
  value,
  label: STATUS_LOOKS[value].label,
}));
